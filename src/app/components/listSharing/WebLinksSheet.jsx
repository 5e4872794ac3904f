import {format} from 'date-fns/format';
import Copy from 'lucide-react-native/icons/copy';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useState} from 'react';
import {BottomSheet, Card, CardItem, IconButton, LoadingState, Notice} from 'app/components';
import {useIsOnline} from 'app/hooks';
import {useWebLinks} from 'app/hooks/useWebLinks';
import {RevokeWebLinkSheet} from './RevokeWebLinkSheet';
import {useCopyText} from './ShareButtons';

function WebLinkRows({query, onRevoke}) {
    const isOnline = useIsOnline();
    const copyText = useCopyText();

    if (!isOnline) {
        return <Notice icon={WifiOff} title="You’re offline" detail="Your web links appear when you reconnect." />;
    }
    if (query.isError) {
        return <Notice tone="danger" title="Your web links didn’t load" actionLabel="Retry" onAction={query.refetch} />;
    }
    if (query.isPending) {
        return <LoadingState rowCount={2} />;
    }
    if (query.data.length === 0) {
        return <Notice title="No web links" detail="To make one, open a list, tap Share and choose Web link." />;
    }
    return (
        <Card>
            {query.data.map((webLink) => (
                <CardItem
                    key={webLink.id}
                    title={webLink.title}
                    detail={`Updated ${format(webLink.updatedAt, 'd MMM yyyy')}`}
                    action={
                        <>
                            <IconButton
                                icon={Copy}
                                accessibilityLabel={`Copy the link to ${webLink.title}`}
                                onPress={() => copyText(webLink.url, 'Web link copied')}
                            />
                            <IconButton
                                icon={Unlink}
                                color="danger"
                                accessibilityLabel={`Revoke the link to ${webLink.title}`}
                                onPress={() => onRevoke(webLink)}
                            />
                        </>
                    }
                />
            ))}
        </Card>
    );
}

/**
 * Lists a signed-in player's web links, so that one can be revoked after its list is deleted or premium has ended.
 *
 * @param {{onClose: () => void}} props
 */
export function WebLinksSheet({onClose}) {
    const {query, revocation} = useWebLinks();
    const [linkToRevoke, setLinkToRevoke] = useState(null);

    return (
        <>
            <BottomSheet
                title="Web links"
                subtitle="Anyone with one of these links can read that list"
                onClose={onClose}>
                <WebLinkRows query={query} onRevoke={setLinkToRevoke} />
            </BottomSheet>
            {linkToRevoke && (
                <RevokeWebLinkSheet
                    webLink={linkToRevoke}
                    revocation={revocation}
                    onClose={() => setLinkToRevoke(null)}
                />
            )}
        </>
    );
}
