import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {resolveList} from 'core/armyLists';
import {createListLink, formatListSummary, formatListText, MAX_QR_CODE_LENGTH} from 'core/listFormats';
import {BottomSheet, Button, Card, IconButton, SegmentedControl, Text} from 'app/components';
import {useFactionRules} from 'app/hooks';
import {SPACING} from 'app/theme';
import {QrBanner} from './QrBanner';
import {RevokeWebLinkSheet} from './RevokeWebLinkSheet';
import {ShareButtons, useCopyText} from './ShareButtons';
import {useListWebLink} from './useListWebLink';

const FORMAT_OPTIONS = [
    {value: 'full', label: 'Full list'},
    {value: 'summary', label: 'Summary'},
    {value: 'webLink', label: 'Web link'},
];

const SUBTITLES_BY_FORMAT = {
    full: 'Let your opponent scan it, or send it as text',
    summary: 'A few lines for a group chat',
    webLink: 'A page that opens with no app or account',
};

const WEB_PLACEHOLDERS_BY_STATUS = {
    offline: {icon: WifiOff, message: 'A web link needs a connection. The full list’s code works without one.'},
    signedOut: {icon: Globe, message: 'Sign in to give this list a page that anyone can open.'},
    loading: {icon: Globe, message: 'Getting the link…'},
    premiumRequired: {icon: Globe, message: 'A web link needs Premium on this account.'},
    failed: {icon: CircleAlert, message: 'The server didn’t return a link. Check your connection.'},
    unpublished: {icon: Globe, message: 'Anyone with the link can read this list, until you revoke it.'},
};

function WebLinkActions({publication: {status, webLink, publishLink}, onSignIn}) {
    if (status === 'published') {
        return (
            <ShareButtons
                title={webLink.title}
                text={webLink.url}
                copyLabel="Copy link"
                confirmation="Web link copied"
            />
        );
    }
    if (status === 'signedOut' && onSignIn) {
        return <Button label="Sign in" onPress={onSignIn} />;
    }
    return (
        <Button
            label={status === 'failed' ? 'Try again' : 'Create web link'}
            isBusy={status === 'loading'}
            isDisabled={status === 'offline' || status === 'signedOut'}
            onPress={publishLink}
        />
    );
}

function LoadedShareListSheet({listId, resolvedList, onSignIn, onClose}) {
    const {list} = resolvedList;
    const [format, setFormat] = useState('full');
    const [linkToRevoke, setLinkToRevoke] = useState(null);
    const copyText = useCopyText();
    const {text, summary, appLink} = useMemo(
        () => ({
            text: formatListText(resolvedList),
            summary: formatListSummary(resolvedList),
            appLink: createListLink(resolvedList),
        }),
        [resolvedList],
    );
    const publication = useListWebLink({listId, list, text, isEnabled: format === 'webLink'});

    const headerActionsByFormat = {
        full: (
            <IconButton
                icon={Link}
                accessibilityLabel="Copy app link"
                onPress={() => copyText(appLink, 'App link copied')}
            />
        ),
        webLink: publication.webLink && publication.status !== 'loading' && (
            <Button label="Revoke" variant="text" onPress={() => setLinkToRevoke(publication.webLink)} />
        ),
    };
    const footer = (
        <View style={styles.footer}>
            <SegmentedControl
                accessibilityLabel="What to share"
                options={FORMAT_OPTIONS}
                value={format}
                onChange={setFormat}
            />
            {format === 'webLink' ? (
                <WebLinkActions publication={publication} onSignIn={onSignIn} />
            ) : (
                <ShareButtons
                    title={list.name}
                    text={format === 'full' ? text : summary}
                    copyLabel="Copy text"
                    confirmation={format === 'full' ? 'List copied' : 'Summary copied'}
                />
            )}
        </View>
    );

    return (
        <>
            <BottomSheet
                title="Share list"
                subtitle={SUBTITLES_BY_FORMAT[format]}
                headerTrailing={headerActionsByFormat[format]}
                footer={footer}
                onClose={onClose}>
                {format === 'full' && (
                    <QrBanner
                        resolvedList={resolvedList}
                        value={appLink.length <= MAX_QR_CODE_LENGTH ? appLink : null}
                        icon={QrCode}
                        message="This list is too long for a QR code. Send it as text."
                    />
                )}
                {format === 'summary' && (
                    <Card isPadded style={styles.summary}>
                        {summary.split('\n').map((line, index) => (
                            <Text key={index} variant={index === 0 ? 'strong' : 'body'}>
                                {line}
                            </Text>
                        ))}
                    </Card>
                )}
                {format === 'webLink' && (
                    <QrBanner
                        resolvedList={resolvedList}
                        value={publication.status === 'published' ? publication.webLink.url : null}
                        {...WEB_PLACEHOLDERS_BY_STATUS[publication.status]}
                    />
                )}
            </BottomSheet>
            {linkToRevoke && (
                <RevokeWebLinkSheet
                    webLink={linkToRevoke}
                    revocation={publication.revocation}
                    onClose={() => setLinkToRevoke(null)}
                />
            )}
        </>
    );
}

/**
 * Shares a list as a QR code, as text or as a web link. The caller checks for premium.
 *
 * @param {object} props
 * @param {string} props.listId
 * @param {import('core/ports/apiSchema').ArmyList} props.list
 * @param {() => void} [props.onSignIn] Offered when a signed-out player asks for a web link.
 * @param {() => void} props.onClose
 */
export function ShareListSheet({list, ...sheetProps}) {
    const {data: factionRules = null, isPending} = useFactionRules(list.factionId);
    const resolvedList = useMemo(() => resolveList(list, factionRules), [list, factionRules]);
    return isPending ? null : <LoadedShareListSheet resolvedList={resolvedList} {...sheetProps} />;
}

const styles = StyleSheet.create({
    summary: {gap: SPACING.gap},
    footer: {flex: 1, gap: SPACING.card},
});
