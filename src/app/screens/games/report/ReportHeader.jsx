import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BannerEntrance, IconButton, Row, Text} from 'app/components';
import {useGameFactions} from 'app/hooks/useGameFactions';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING} from 'app/theme';
import {describeGame, describeOutcome, getSideName, getSideSetup, sumPoints} from 'core/games';
import {PanelPair, ScorePanel} from '../ScorePanels';

/**
 * The result as a title, between Back and Share.
 *
 * @param {{outcome: import('core/games/result').Outcome, onBack: () => void, onShare: () => void}} props
 */
export function ReportHeader({outcome, onBack, onShare}) {
    const insets = useSafeAreaInsets();
    const longTitleVariant = useTextFit().isNarrow ? 'title' : 'display';

    return (
        <Row gap={0} style={[styles.header, {marginTop: insets.top}]}>
            <IconButton icon={ChevronLeft} color="textPrimary" accessibilityLabel="Back" onPress={onBack} />
            <Text
                variant={outcome.margin ? longTitleVariant : 'figureLarge'}
                color={outcome.result === 'win' ? 'accent' : 'textPrimary'}
                role="heading"
                align="center"
                isProportional
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.title}>
                {describeOutcome(outcome)}
            </Text>
            <IconButton icon={Share} color="textPrimary" accessibilityLabel="Share this game" onPress={onShare} />
        </Row>
    );
}

/**
 * The battleplan and length of a game above its two final scores. It spans the margins of `ScreenContent`.
 *
 * @param {{state: import('core/games/state').GameState}} props
 */
export function ReportPanels({state}) {
    const {game} = state;
    const factions = useGameFactions(game);
    const separator = useTextFit().isNarrow ? '\n' : ' · ';

    function renderPanel(side, index) {
        return (
            <BannerEntrance index={index}>
                <ScorePanel faction={factions[side]} name={getSideName(game, side)} score={state.scores[side]}>
                    <Text variant="badge" color="onFaction" align="center" style={styles.breakdown}>
                        {game.isManualEntry
                            ? getSideSetup(game, side).factionName
                            : [
                                  `Objectives ${sumPoints(state, side, 'objectivePoints')}`,
                                  `Tactics ${sumPoints(state, side, 'tacticPoints')}`,
                              ].join(separator)}
                    </Text>
                </ScorePanel>
            </BannerEntrance>
        );
    }

    return (
        <View style={styles.panels}>
            <Text variant="caption" color="textSecondary" align="center" style={styles.description}>
                {describeGame(game) || 'Added by hand'}
            </Text>
            <PanelPair renderPanel={renderPanel} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {minHeight: 64, paddingHorizontal: 4},
    title: {flex: 1, paddingBottom: 4},
    panels: {marginHorizontal: -SPACING.screen},
    description: {marginBottom: SPACING.card, paddingHorizontal: SPACING.screen},
    breakdown: {marginBottom: 4},
});
