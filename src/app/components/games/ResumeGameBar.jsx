import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Swords from 'lucide-react-native/icons/swords';
import {Icon, Span, Text, Touchable} from 'app/components';
import {useSummaries} from 'app/hooks';
import {createThemedStyles, SPACING, TARGET_SIZE} from 'app/theme';
import {findGameInProgress} from 'core/games';

/**
 * A slim bar that returns to the game in progress. Without one it renders nothing.
 *
 * @param {{onResume: (gameId: string) => void}} props
 */
export function ResumeGameBar({onResume}) {
    const styles = useStyles();
    const game = findGameInProgress(useSummaries('game'));

    return (
        game && (
            <Touchable onPress={() => onResume(game.id)} style={styles.bar}>
                <Icon source={Swords} size={18} color="accent" />
                <Text variant="strong" numberOfLines={1} style={styles.status}>
                    {game.me.score}–{game.opponent.score}
                    <Span color="textSecondary" font="medium">
                        {` · Round ${game.currentRound}`}
                    </Span>
                </Text>
                <Text variant="label" color="accent">
                    Back to game
                </Text>
                <Icon source={ChevronUp} size={18} color="accent" />
            </Touchable>
        )
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: {
        minHeight: TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.gap,
        paddingHorizontal: SPACING.screen,
        backgroundColor: colors.accentSubtle,
    },
    status: {flex: 1},
}));
