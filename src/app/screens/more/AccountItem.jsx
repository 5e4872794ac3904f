import {View} from 'react-native';
import UserRound from 'lucide-react-native/icons/user-round';
import {CardItem, Icon} from 'app/components';
import {useSession} from 'app/hooks/useSession';
import {createThemedStyles, SPACING} from 'app/theme';
import {SyncStatusLine} from './SyncStatusLine';

/**
 * The row with the player's address and sync status.
 *
 * @param {{titleLineCount?: number, onPress?: () => void}} props
 */
export function AccountItem({titleLineCount, onPress}) {
    const styles = useStyles();
    const {user} = useSession();

    return (
        <CardItem
            title={user?.email ?? 'Sign in to sync'}
            titleLineCount={titleLineCount}
            leading={
                <View style={styles.avatar}>
                    <Icon source={UserRound} />
                </View>
            }
            hasChevron={Boolean(onPress)}
            onPress={onPress}
            style={styles.row}>
            <SyncStatusLine />
        </CardItem>
    );
}

const useStyles = createThemedStyles((colors) => ({
    row: {paddingVertical: SPACING.card},
    avatar: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 20,
        backgroundColor: colors.surfaceRaised,
    },
}));
