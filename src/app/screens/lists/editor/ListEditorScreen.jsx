import Plus from 'lucide-react-native/icons/plus';
import Swords from 'lucide-react-native/icons/swords';
import {useMemo} from 'react';
import {validateList} from 'core/armyLists';
import {Button, Screen, ScreenFooter} from 'app/components';
import {useRequirePremium} from 'app/hooks/usePremium';
import {ListLoader} from '../ListLoader';
import {EditorContent} from './EditorContent';
import {EditorHeader} from './EditorHeader';
import {EditorSheet} from './EditorSheet';
import {PointsBar} from './PointsBar';
import {useListEditor} from './useListEditor';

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
            <EditorContent
                {...editorProps}
                record={record}
                isCovered={sheetAction?.kind === 'pickUnit'}
                onDiscarded={onBack}
                onReview={onReview}
                onOpenStatistics={onOpenStatistics}
            />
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
