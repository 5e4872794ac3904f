import {format} from 'date-fns/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {Card, FactionPanel, getFactionIcon, Icon, Row, Span, Text, Touchable} from 'app/components';
import {useGameFactions} from 'app/hooks/useGameFactions';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING, TARGET_SIZE} from 'app/theme';
import {describeOutcome, getSideName} from 'core/games';
import {joinDetails} from 'core/text';
import {RoundDiamonds} from './RoundDiamonds';

function SideBanner({faction, name}) {
    return (
        <FactionPanel faction={faction} style={styles.banner}>
            <Icon source={getFactionIcon(faction)} size={28} color="onFaction" />
            <Text variant="label" color="onFaction" numberOfLines={1} style={styles.sideName}>
                {name}
            </Text>
        </FactionPanel>
    );
}

/**
 * A game's score between its two banners, in progress or finished.
 *
 * @param {{summary: import('core/games/summary').GameSummary, onPress: () => void}} props
 */
export function LatestGameCard({summary, onPress}) {
    const factions = useGameFactions(summary);
    const {me, opponent} = summary;
    const isScoreSmall = useTextFit().isNarrow || Math.max(me.score, opponent.score) > 99;
    const isInProgress = summary.status === 'inProgress';
    const statusText = isInProgress
        ? `In progress · Round ${summary.currentRound}`
        : `${describeOutcome(summary)} · ${format(summary.startedAt, 'd MMM')}`;
    const actionLabel = isInProgress ? 'Resume' : 'Report';

    return (
        <Touchable
            aria-label={`${actionLabel}: ${me.score}–${opponent.score} vs ${summary.opponentFaction}, ${statusText}`}
            onPress={() => onPress()}>
            <Card>
                <View style={styles.top}>
                    <SideBanner faction={factions.me} name={getSideName(summary, 'me')} />
                    <View style={styles.status}>
                        <Text variant="overline" color="accent" align="center">
                            {statusText}
                        </Text>
                        <Text variant={isScoreSmall ? 'figure' : 'figureLarge'} numberOfLines={1} adjustsFontSizeToFit>
                            {me.score}
                            <Span color="borderStrong">{'\u2009–\u2009'}</Span>
                            <Span color="textSecondary">{opponent.score}</Span>
                        </Text>
                        {isInProgress && (
                            <RoundDiamonds roundCount={summary.rounds} currentRound={summary.currentRound} />
                        )}
                    </View>
                    <SideBanner faction={factions.opponent} name={getSideName(summary, 'opponent', 'Them')} />
                </View>
                <Row gap={2} style={styles.bottom}>
                    <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.caption}>
                        {joinDetails([summary.battleplan, `vs ${summary.opponentFaction}`])}
                    </Text>
                    <Text variant="strong" color="accent">
                        {actionLabel}
                    </Text>
                    <Icon source={ChevronRight} size={18} color="accent" />
                </Row>
            </Card>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    top: {flexDirection: 'row', gap: 4, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.card},
    banner: {width: 64, minHeight: 104},
    sideName: {maxWidth: 52, marginTop: 6},
    status: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: SPACING.card},
    bottom: {minHeight: TARGET_SIZE, paddingLeft: SPACING.screen, paddingRight: SPACING.card},
    caption: {flex: 1, marginRight: SPACING.gap},
});
