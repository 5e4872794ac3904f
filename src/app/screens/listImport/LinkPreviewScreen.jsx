import attempt from 'lodash/attempt.js';
import {useMemo} from 'react';
import {readListText} from 'core/listFormats';
import {Button} from 'app/components';
import {useRulesManifest} from 'app/hooks';
import {ImportFailureScreen} from './preview/ImportFailureScreen';
import {ImportPreviewScreen} from './preview/ImportPreviewScreen';

/**
 * Previews the list in a scanned or tapped link.
 *
 * @param {object} props Also accepts the props of `ImportPreviewScreen`, apart from `source`.
 * @param {string} props.link
 * @param {() => void} props.onImportText Offered when the link cannot be read.
 */
export function LinkPreviewScreen({link, onImportText, ...previewProps}) {
    const {factions} = useRulesManifest();
    const lists = useMemo(() => attempt(readListText, link, factions), [link, factions]);

    if (lists instanceof Error) {
        return (
            <ImportFailureScreen error={lists} onBack={previewProps.onBack}>
                <Button label="Import as text" onPress={onImportText} />
            </ImportFailureScreen>
        );
    }
    return <ImportPreviewScreen source={{lists, label: 'a link'}} {...previewProps} />;
}
