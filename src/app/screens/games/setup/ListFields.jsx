import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {ActionSheet, FactionEmblem, SelectField} from 'app/components';
import {ListPickerSheet} from 'app/components/lists/ListPickerSheet';
import {PremiumBadge} from 'app/components/premium/PremiumBadge';
import {useFaction} from 'app/hooks';
import {removeSideList} from 'core/games';
import {useListChoice} from './useListChoice';

/**
 * The player's optional list.
 *
 * @param {import('./GameSetupForm').SetupProps} props
 */
export function MyListField({setup, onChange}) {
    const [isOpen, setIsOpen] = useState(false);
    const chooseList = useListChoice(onChange);
    const faction = useFaction(setup.myFactionId);
    const {myList} = setup;

    return (
        <>
            <SelectField
                label="Your list · optional"
                placeholder="Choose a list"
                valueText={myList?.name}
                detail={myList && `${myList.pointsLimit - setup.armies.me.unspentPoints} pts`}
                leading={myList && <FactionEmblem faction={faction} width={24} />}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ListPickerSheet
                    title="Your list"
                    selectedId={setup.listId}
                    noneLabel="No list"
                    onSelect={(summary) =>
                        summary
                            ? chooseList('me', {listId: summary.id})
                            : onChange((latest) => removeSideList(latest, 'me'))
                    }
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

/**
 * The opponent's optional list: a saved one, or an imported one.
 *
 * @param {import('./GameSetupForm').SetupProps & {onImportList: () => void}} props
 */
export function OpponentListField({setup, onChange, onImportList}) {
    const [sheetName, setSheetName] = useState(null);
    const chooseList = useListChoice(onChange);
    const closeSheet = () => setSheetName(null);
    const actions = [
        {label: 'Use a saved list', icon: ScrollText, onPress: () => setSheetName('savedLists')},
        {label: 'Paste text or open a file', icon: ClipboardPaste, trailing: <PremiumBadge />, onPress: onImportList},
        setup.opponentList !== null && {
            label: 'Remove their list',
            icon: X,
            isDestructive: true,
            onPress: () => onChange((latest) => removeSideList(latest, 'opponent')),
        },
    ];

    return (
        <>
            <SelectField
                label="Their list · optional"
                placeholder="Add a list"
                valueText={setup.opponentList?.name}
                trailingIcon={setup.opponentList ? undefined : Plus}
                onPress={() => setSheetName('actions')}
            />
            {sheetName === 'actions' && (
                <ActionSheet
                    title="Their list"
                    subtitle="It fills in their faction, cards and drops"
                    actions={actions}
                    onClose={closeSheet}
                />
            )}
            {sheetName === 'savedLists' && (
                <ListPickerSheet
                    title="Their list"
                    onSelect={({id}) => chooseList('opponent', {listId: id})}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
