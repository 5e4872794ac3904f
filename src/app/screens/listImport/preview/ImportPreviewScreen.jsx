import Files from 'lucide-react-native/icons/files';
import {useState} from 'react';
import {Button, FactionSheet, Notice, PendingScreen, Screen, ScreenHeader, showToast} from 'app/components';
import {ImportFailureScreen} from './ImportFailureScreen';
import {PreviewFooter} from './PreviewFooter';
import {PreviewList} from './PreviewList';
import {PreviewNotices} from './PreviewNotices';
import {SummaryCard} from './SummaryCard';
import {useImportPreview} from './useImportPreview';

function SourceListPreview({source, listIndex, onShowNextList, onBack, ...destination}) {
    const {rulesQuery, preview, choices, updateChoices} = useImportPreview(source.lists[listIndex]);
    const [isChoosingFaction, setIsChoosingFaction] = useState(false);
    const hasOtherLists = source.lists.length > 1;

    function correctName(printedName, name) {
        const {corrections} = choices;
        updateChoices({corrections: new Map(corrections).set(printedName, name)});
        showToast(`Using ${name}`, {actionLabel: 'Undo', onAction: () => updateChoices({corrections})});
    }

    if (!preview) {
        return <PendingScreen query={rulesQuery} onBack={onBack} />;
    }
    const factionSheet = isChoosingFaction && (
        <FactionSheet
            title="Which faction is this?"
            factionId={preview.list?.factionId}
            onSelect={(faction) => updateChoices({factionId: faction.id, corrections: new Map()})}
            onClose={() => setIsChoosingFaction(false)}
        />
    );
    if (preview instanceof Error) {
        return (
            <ImportFailureScreen error={preview} onBack={onBack}>
                {preview.code === 'ambiguousFaction' && (
                    <Button label="Choose faction" onPress={() => setIsChoosingFaction(true)} />
                )}
                {hasOtherLists && <Button label="Next list" variant="secondary" onPress={onShowNextList} />}
                {factionSheet}
            </ImportFailureScreen>
        );
    }

    const header = (
        <>
            {hasOtherLists && (
                <Notice
                    tone="accent"
                    icon={Files}
                    title={`There are ${source.lists.length} lists here`}
                    detail={`Only list ${listIndex + 1} will be imported.`}
                    actionLabel="Next list"
                    onAction={onShowNextList}
                />
            )}
            <SummaryCard preview={preview} sourceLabel={source.label} onRename={(name) => updateChoices({name})} />
            <PreviewNotices
                preview={preview}
                onArrange={(isArranged) => updateChoices({isArranged})}
                onChangeFaction={() => setIsChoosingFaction(true)}
            />
        </>
    );
    return (
        <Screen>
            <ScreenHeader title="Import preview" onBack={onBack} />
            <PreviewList preview={preview} header={header} onCorrect={correctName} />
            <PreviewFooter preview={preview} {...destination} />
            {factionSheet}
        </Screen>
    );
}

/**
 * Shows what an import will contain, and lets the player fix it before anything is saved.
 *
 * @param {import('./PreviewFooter').ImportDestination & {
 *     source: import('../useImportInput').ImportSource,
 *     onBack: () => void,
 * }} props
 */
export function ImportPreviewScreen(props) {
    const [listIndex, setListIndex] = useState(0);
    const showNextList = () => setListIndex((listIndex + 1) % props.source.lists.length);
    return <SourceListPreview key={listIndex} listIndex={listIndex} onShowNextList={showNextList} {...props} />;
}
