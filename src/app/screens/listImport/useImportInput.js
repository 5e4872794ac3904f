import {useMutation} from '@tanstack/react-query';
import {
    checkListText,
    createExampleListText,
    describeImportError,
    importList,
    ListImportError,
    listRequiredFactionIds,
    MAX_INPUT_BYTE_COUNT,
    readListFile,
    readListText,
} from 'core/listFormats';
import {useRulesManifest, useServices} from 'app/hooks';

/**
 * @typedef {object} ImportSource
 * @property {import('core/listFormats/reading/input').SourceList[]} lists
 * @property {string} label Completes "from …".
 */

const DEVICE_FAILURES_BY_ORIGIN = {
    clipboard: {title: 'The clipboard couldn’t be read', detail: 'Touch and hold the box, then choose Paste.'},
    file: {title: 'That file couldn’t be opened', detail: 'If it’s in cloud storage, download it first.'},
    text: {title: 'That list couldn’t be read', detail: 'Nothing was saved. Try again.'},
};

function describeFailure({error, variables}, isSample) {
    if (!(error instanceof ListImportError)) {
        return DEVICE_FAILURES_BY_ORIGIN[variables.origin];
    }
    if (error.code === 'empty' && variables.origin === 'clipboard') {
        return {title: 'There’s no text on the clipboard', detail: 'Copy a list, then tap Paste.'};
    }
    if (error.code === 'unknownFaction' && isSample) {
        return {
            ...describeImportError(error),
            detail: 'This phone has only the sample rules and their invented factions.',
        };
    }
    return describeImportError(error);
}

/**
 * Returns the actions of the import screen. Input reaches `onPreview` only when its first list imports.
 *
 * @param {object} callbacks
 * @param {(text: string) => void} callbacks.onText Receives pasted or example text.
 * @param {(source: ImportSource) => void} callbacks.onPreview
 * @param {(source: ImportSource) => void} callbacks.onFactionNeeded Called when several factions fit.
 */
export function useImportInput({onText, onPreview, onFactionNeeded}) {
    const {clipboard, environment, filePicker, rules} = useServices();
    const {factions, isSample} = useRulesManifest();
    const mutation = useMutation({mutationFn: ({runTask}) => runTask()});

    async function openSource(source) {
        const [firstList, ...otherLists] = source.lists;
        const snapshot = await rules.loadSnapshot(listRequiredFactionIds(firstList, factions));
        try {
            const {factionId} = importList(firstList, snapshot, environment).list;
            onPreview({...source, lists: [{...firstList, factionId}, ...otherLists]});
        } catch (error) {
            if (error.code !== 'ambiguousFaction') {
                throw error;
            }
            onFactionNeeded(source);
        }
    }

    async function openFile() {
        const file = await filePicker.pickFile(MAX_INPUT_BYTE_COUNT);
        if (file.outcome === 'tooLarge') {
            throw new ListImportError('tooLarge', {byteCount: file.byteCount, fileName: file.name});
        }
        if (file.outcome === 'picked') {
            await openSource({lists: readListFile(file, factions), label: file.name});
        }
    }

    async function pasteText() {
        const text = await clipboard.readText();
        checkListText(text);
        onText(text);
    }

    async function showExample() {
        const faction = factions.find(({isLegends}) => !isLegends);
        onText(createExampleListText(await rules.loadFactionRules(faction.id), environment));
    }

    const startTask = (origin, runTask) => mutation.mutate({origin, runTask});

    return {
        /** `clipboard`, `file` or `text`: where the running or failed task gets its input. */
        origin: mutation.variables?.origin,
        isPending: mutation.isPending,
        failure: mutation.isError ? describeFailure(mutation, isSample) : null,
        clearFailure: mutation.reset,
        pasteText: () => startTask('clipboard', pasteText),
        openFile: () => startTask('file', openFile),
        showExample: () => startTask('text', showExample),
        openText: (text) =>
            startTask('text', async () => openSource({lists: readListText(text, factions), label: 'pasted text'})),
    };
}
