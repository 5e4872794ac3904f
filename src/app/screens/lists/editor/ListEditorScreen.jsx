import Plus from 'lucide-react-native/icons/plus';
import Swords from 'lucide-react-native/icons/swords';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {validateList} from 'core/armyLists';
import {Button, Divider, Screen, ScreenContent, ScreenFooter, StorageNotices} from 'app/components';
import {ListResults} from 'app/components/statistics/ListResults';
import {ConflictNotice} from 'app/components/sync/ConflictNotice';
import {useRequirePremium} from 'app/hooks/usePremium';
import {ListLoader} from '../ListLoader';
import {ArmyOptionsCard} from './armyOptions/ArmyOptionsCard';
import {SavedOptionsSection} from './armyOptions/SavedOptionsSection';
import {EditorHeader} from './EditorHeader';
import {EditorNotices} from './EditorNotices';
import {EditorSheet} from './EditorSheet';
import {ListOverview} from './ListOverview';
import {PointsBar} from './PointsBar';
import {Roster} from './Roster';
import {useListEditor} from './useListEditor';

/** Scrolling content with a line above it while it is scrolled. */
function DividedContent({children}) {
    const [isScrolled, setIsScrolled] = useState(false);
    return (
        <>
            <Divider style={!isScrolled && styles.hidden} />
            <ScreenContent
                scrollEventThrottle={16}
                onScroll={({nativeEvent}) => setIsScrolled(nativeEvent.contentOffset.y > 0)}>
                {children}
            </ScreenContent>
        </>
    );
}

function ListEditor({
    record,
    resolvedList,
    onBack,
    onPlay,
    onReview,
    onOpenMatchups,
    onOpenStatistics,
    onOpenCopy,
    onOpenWarscroll,
    onSignIn,
}) {
    const [editor, sheetAction] = useListEditor(record.id, resolvedList, onOpenWarscroll);
    const violations = useMemo(() => validateList(resolvedList), [resolvedList]);
    const requirePremium = useRequirePremium();
    const editorProps = {resolvedList, violations, editor};

    return (
        <Screen>
            <EditorHeader
                resolvedList={resolvedList}
                onBack={onBack}
                onEditSettings={() => editor.runAction({kind: 'editSettings'})}
                onShare={() => requirePremium(() => editor.runAction({kind: 'share', onSignIn}))}
                onOpenMenu={() => editor.runAction({kind: 'openMenu', onOpenMatchups, onOpenCopy, onDeleted: onBack})}
            />
            <PointsBar {...editorProps} />
            <DividedContent>
                <StorageNotices />
                <ConflictNotice record={record} onDiscarded={onBack} />
                <EditorNotices {...editorProps} onReview={onReview} />
                {resolvedList.army && <ArmyOptionsCard {...editorProps} />}
                <Roster {...editorProps} />
                {!resolvedList.army && <SavedOptionsSection resolvedList={resolvedList} />}
                <ListOverview {...editorProps} />
                <ListResults listId={record.id} onOpenStatistics={onOpenStatistics} />
            </DividedContent>
            <ScreenFooter>
                <Button label="Play" icon={Swords} variant="secondary" flex={4} onPress={onPlay} />
                <Button
                    label="Add regiment"
                    icon={Plus}
                    flex={7}
                    isDisabled={!resolvedList.army}
                    onPress={() => editor.runAction({kind: 'pickUnit', placement: {role: 'leader'}})}
                />
            </ScreenFooter>
            {sheetAction && <EditorSheet {...editorProps} {...sheetAction} listId={record.id} />}
        </Screen>
    );
}

/**
 * The army builder. It saves each change.
 *
 * @param {object} props
 * @param {string} props.listId
 * @param {() => void} props.onBack
 * @param {() => void} props.onPlay
 * @param {() => void} props.onReview
 * @param {() => void} props.onOpenMatchups
 * @param {() => void} props.onOpenStatistics
 * @param {() => void} props.onSignIn
 * @param {(listId: string) => void} props.onOpenCopy
 * @param {Parameters<typeof useListEditor>[2]} props.onOpenWarscroll Must be stable.
 */
export function ListEditorScreen({listId, ...callbacks}) {
    return (
        <ListLoader listId={listId} onBack={callbacks.onBack}>
            {(record, resolvedList) => <ListEditor record={record} resolvedList={resolvedList} {...callbacks} />}
        </ListLoader>
    );
}

const styles = StyleSheet.create({
    hidden: {opacity: 0},
});
