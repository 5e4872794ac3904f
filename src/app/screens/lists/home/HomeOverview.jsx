import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {StyleSheet, View} from 'react-native';
import {findLatestGame} from 'core/games';
import {formatRulesDate, formatRulesVersion} from 'core/rules';
import {joinDetails} from 'core/text';
import {Notice, RulesBanner, StorageNotices} from 'app/components';
import {LatestGameCard} from 'app/components/games/LatestGameCard';
import {SyncNotice} from 'app/components/sync/SyncNotice';
import {useRulesManifest, useSummaries} from 'app/hooks';
import {SPACING} from 'app/theme';

/**
 * What Home shows above the lists: the state of the rules, storage and sync, and the latest game.
 *
 * @param {object} props
 * @param {import('app/components/lists/ListRow').Summary[]} props.listSummaries
 * @param {(listId: string) => void} props.onReviewList
 * @param {(gameSummary: object) => void} props.onOpenGame
 * @param {() => void} props.onSignIn
 */
export function HomeOverview({listSummaries, onReviewList, onOpenGame, onSignIn}) {
    const {isSample, publishedAt} = useRulesManifest();
    const latestGame = findLatestGame(useSummaries('game'));
    const flaggedLists = listSummaries.filter((summary) => summary.needsReview && !summary.conflictOf);
    const rulesDetail = joinDetails([`Rules data ${formatRulesVersion(publishedAt)}`, formatRulesDate(publishedAt)]);

    return (
        <View style={styles.overview}>
            <RulesBanner isHiddenWhenCurrent={flaggedLists.length > 0} />
            {flaggedLists.length > 0 && (
                <Notice
                    tone="accent"
                    icon={RefreshCw}
                    title={`New points affect ${flaggedLists.length} of your lists`}
                    detail={isSample ? undefined : rulesDetail}
                    actionLabel="Review"
                    onAction={() => onReviewList(flaggedLists[0].id)}
                />
            )}
            <StorageNotices />
            <SyncNotice onSignIn={onSignIn} />
            {latestGame && <LatestGameCard summary={latestGame} onPress={() => onOpenGame(latestGame)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    overview: {gap: SPACING.gap},
});
