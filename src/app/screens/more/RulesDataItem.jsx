import {useState} from 'react';
import BookCheck from 'lucide-react-native/icons/book-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {formatRulesDate, formatRulesVersion} from 'core/rules';
import {joinDetails} from 'core/text';
import {BottomSheet, Button, Card, CardItem, Notice, Text} from 'app/components';
import {useRulesManifest, useRulesUpdate} from 'app/hooks';

const NOTICES_BY_STATUS = {
    checking: {icon: RefreshCw, title: 'Checking for new rules'},
    current: {tone: 'success', title: 'You have the latest rules data'},
    offline: {icon: CloudOff, title: 'You’re offline. These rules still work.'},
    failed: {icon: CloudOff, title: 'Couldn’t check. These rules still work.'},
};

function getVersionLabel({isSample, publishedAt}) {
    return isSample ? 'Sample rules' : formatRulesVersion(publishedAt);
}

function RulesDataSheet({manifest, onClose}) {
    const {status, checkForUpdate} = useRulesUpdate();

    return (
        <BottomSheet
            title="Rules data"
            subtitle="Always free, and kept on this phone"
            onClose={onClose}
            footer={
                <Button
                    label="Check now"
                    icon={RefreshCw}
                    flex={1}
                    isBusy={status === 'checking'}
                    isDisabled={status === 'offline'}
                    onPress={checkForUpdate}
                />
            }>
            <Notice {...NOTICES_BY_STATUS[status]} />
            <Card>
                <CardItem title="Version" valueText={getVersionLabel(manifest)} />
                <CardItem title="Date" valueText={formatRulesDate(manifest.publishedAt)} />
                <CardItem title="Factions" valueText={String(manifest.factions.length)} />
            </Card>
            <Text variant="caption" color="textSecondary" align="center">
                {`Rules come from ${manifest.sourceCredit}.`}
            </Text>
        </BottomSheet>
    );
}

/** The row that names the loaded rules, and opens their details. */
export function RulesDataItem() {
    const manifest = useRulesManifest();
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <CardItem
                icon={BookCheck}
                title="Rules data"
                valueText={joinDetails([
                    getVersionLabel(manifest),
                    !manifest.isSample && formatRulesDate(manifest.publishedAt),
                ])}
                hasChevron
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <RulesDataSheet manifest={manifest} onClose={() => setIsOpen(false)} />}
        </>
    );
}
