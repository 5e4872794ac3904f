import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Split from 'lucide-react-native/icons/split';
import {StatusBadge} from 'app/components';

/**
 * Marks a conflict copy, and a record that the server refused. It renders nothing for any other record.
 *
 * @param {{summary: import('infra/storage/recordSummarizer').RecordSummary}} props
 */
export function RecordSyncBadge({summary}) {
    if (summary.conflictOf) {
        return <StatusBadge label="Other version" tone="warning" icon={Split} />;
    }
    return summary.rejection ? <StatusBadge label="Not synced" tone="warning" icon={CloudAlert} /> : null;
}
