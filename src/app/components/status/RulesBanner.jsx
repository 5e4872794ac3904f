import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {formatRulesDate, formatRulesVersion} from 'core/rules';
import {joinDetails} from 'core/text';
import {useObservable, useRulesManifest, useRulesUpdate, useServices} from 'app/hooks';
import {Notice} from '../feedback/Notice';
import {StackedBar} from '../feedback/StackedBar';

const STALE_REASONS = {offline: 'You’re offline', failed: 'Couldn’t check for updates'};

/**
 * Shows the version and date of the loaded rules, and whether they could be checked against the server.
 *
 * @param {{isHiddenWhenCurrent?: boolean}} props
 */
export function RulesBanner({isHiddenWhenCurrent = false}) {
    const manifest = useRulesManifest();
    const {status, checkForUpdate} = useRulesUpdate();
    const downloadProgress = useObservable(useServices().rules.downloadProgress);
    const name = manifest.isSample ? 'Sample rules' : `Rules data ${formatRulesVersion(manifest.publishedAt)}`;
    const date = formatRulesDate(manifest.publishedAt);

    if (downloadProgress !== null) {
        return (
            <Notice icon={CloudDownload} title="Downloading rules data">
                <StackedBar segments={[{value: downloadProgress, color: 'accent'}]} total={1} height={4} />
            </Notice>
        );
    }
    if (status in STALE_REASONS) {
        return (
            <Notice
                icon={CloudOff}
                title={`Using data from ${date}`}
                detail={joinDetails([name, STALE_REASONS[status]])}
                actionLabel="Retry"
                onAction={checkForUpdate}
            />
        );
    }
    if (manifest.isSample) {
        return <Notice icon={BookOpen} title={name} detail={joinDetails(['Invented factions', date])} />;
    }
    if (isHiddenWhenCurrent) {
        return null;
    }
    return (
        <Notice
            icon={BookCheck}
            title={status === 'current' ? 'Rules are up to date' : 'Checking for new rules'}
            detail={joinDetails([name, date])}
        />
    );
}
