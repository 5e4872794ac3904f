import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {StyleSheet} from 'react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {formatCount, joinDetails} from 'core/text';
import {Icon, Row, Text} from 'app/components';
import {useCurrentTime} from 'app/hooks/useCurrentTime';
import {useSyncStatus} from 'app/hooks/useSyncStatus';

const MINUTE_MS = 60 * 1000;

function formatAge(timestamp, nowMs) {
    const isOlderThanMinute = nowMs - Date.parse(timestamp) >= MINUTE_MS;
    return isOlderThanMinute ? formatDistanceStrict(timestamp, nowMs, {addSuffix: true}) : 'just now';
}

function describeStatus({status, pendingCount, rejectedCount, syncedAt}, nowMs) {
    const waitingText = pendingCount > 0 && `${formatCount(pendingCount, 'change')} waiting`;
    switch (status) {
        case 'signedOut':
            return {icon: Smartphone, text: 'Saved on this phone only'};
        case 'expired':
            return {icon: CloudAlert, color: 'warning', text: joinDetails(['Sync paused', waitingText])};
        case 'offline':
            return {icon: CloudOff, text: joinDetails(['Offline', waitingText])};
        case 'syncing':
            return {icon: RefreshCw, text: 'Syncing…'};
        case 'failed':
            return {
                icon: CloudAlert,
                color: 'warning',
                text: joinDetails(['Couldn’t sync', waitingText || 'will retry']),
            };
        case 'waiting':
            return {icon: CloudUpload, text: waitingText};
        case 'rejected':
            return {icon: CloudAlert, color: 'warning', text: `${formatCount(rejectedCount, 'item')} not synced`};
        default:
            return {icon: CloudCheck, color: 'success', text: `Synced ${formatAge(syncedAt, nowMs)}`};
    }
}

/** One line that says whether the player's records have reached the server. */
export function SyncStatusLine() {
    const {icon, color, text} = describeStatus(useSyncStatus(), useCurrentTime(MINUTE_MS));

    return (
        <Row gap={5}>
            <Icon source={icon} size={14} color={color} />
            <Text variant="caption" color="textSecondary" style={styles.text}>
                {text}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({
    text: {flexShrink: 1},
});
