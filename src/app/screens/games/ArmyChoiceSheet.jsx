import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {BottomSheet, Card, CardItem} from 'app/components';
import {ListPickerSheet} from 'app/components/lists/ListPickerSheet';
import {PremiumBadge} from 'app/components/premium/PremiumBadge';
import {getSideSetup, removeSideList} from 'core/games';
import {useListChoice} from './setup/useListChoice';
import {POSSESSIVES} from './sideWords';
import {UnitPickerSheet} from './unitPicker/UnitPickerSheet';

/**
 * Gives a side its army: picked units, a saved list or, for the opponent, an imported one.
 *
 * @param {import('./unitPicker/UnitPickerSheet').SideSheetProps & {onImportList: () => void}} props
 */
export function ArmyChoiceSheet({setup, side, onChange, onImportList, onClose}) {
    const [source, setSource] = useState(null);
    const chooseList = useListChoice(onChange);
    const {list, factionName} = getSideSetup(setup, side);
    const title = `${POSSESSIVES[side]} list`;

    function importList() {
        onClose();
        onImportList();
    }

    function removeList() {
        onClose();
        onChange((latest) => removeSideList(latest, side));
    }

    if (source === 'units') {
        return <UnitPickerSheet setup={setup} side={side} onChange={onChange} onClose={onClose} />;
    }
    if (source === 'savedLists') {
        return <ListPickerSheet title={title} onSelect={({id}) => chooseList(side, {listId: id})} onClose={onClose} />;
    }
    return (
        <BottomSheet title={title} subtitle="For abilities, damage and odds during the game" onClose={onClose}>
            <Card>
                <CardItem
                    title={list ? 'Edit units' : 'Pick units'}
                    valueText={factionName}
                    icon={ListPlus}
                    onPress={() => setSource('units')}
                />
                <CardItem title="Use a saved list" icon={ScrollText} onPress={() => setSource('savedLists')} />
                {side === 'opponent' && (
                    <CardItem
                        title="Paste text or open a file"
                        icon={ClipboardPaste}
                        trailing={<PremiumBadge />}
                        onPress={importList}
                    />
                )}
                {list && (
                    <CardItem
                        title={`Remove ${title.toLowerCase()}`}
                        titleColor="danger"
                        icon={X}
                        iconColor="danger"
                        onPress={removeList}
                    />
                )}
            </Card>
        </BottomSheet>
    );
}
