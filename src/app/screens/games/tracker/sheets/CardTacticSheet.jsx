import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {View} from 'react-native';
import {BottomSheet, Card, CardItem, Icon, StatusBadge, Stepper} from 'app/components';
import {RuleMarkup} from 'app/components/rules/RuleMarkup';
import {createThemedStyles, SPACING} from 'app/theme';
import {findAttempt, getTacticRules, listCardStages} from 'core/games';
import {joinDetails} from 'core/text';
import {POSSESSIVES} from '../../sideWords';
import {useSeasonRules} from '../../useSeasonRules';
import {STAGE_MARK_SIZE, StageMark} from '../StageMark';
import {OutcomeButtons} from './OutcomeButtons';
import {SeizedNotice} from './SeizedNotice';

function describeStatus({status, achievedRound}, previousStage) {
    if (status === 'unavailable') {
        return previousStage && previousStage.status !== 'achieved'
            ? `Complete ${previousStage.stage} first`
            : 'Available next turn';
    }
    return {achieved: `Achieved in round ${achievedRound}`, failed: 'Failed this round'}[status];
}

function StageItem({stage, previousStage, ruleText, availablePoints, children}) {
    const styles = useStyles();
    const [isExpanded, setIsExpanded] = useState(false);
    const isExpandable = !stage.isEditable && Boolean(ruleText);

    return (
        <View style={stage.isEditable && styles.editable}>
            <CardItem
                title={stage.name}
                titleVariant="heading"
                titleColor={stage.status === 'unavailable' ? 'textTertiary' : 'textPrimary'}
                detail={joinDetails([stage.stage, describeStatus(stage, previousStage)])}
                leading={<StageMark status={stage.status} points={availablePoints} />}
                trailing={
                    <>
                        {stage.status === 'achieved' && (
                            <View>
                                <StatusBadge label={`${stage.points} VP`} tone="success" />
                            </View>
                        )}
                        {isExpandable && (
                            <Icon source={isExpanded ? ChevronUp : ChevronDown} size={18} color="textTertiary" />
                        )}
                    </>
                }
                aria-expanded={isExpandable ? isExpanded : undefined}
                onPress={isExpandable ? () => setIsExpanded(!isExpanded) : undefined}
            />
            {(stage.isEditable || isExpanded) && (
                <View style={styles.details}>
                    {ruleText ? <RuleMarkup text={ruleText} /> : null}
                    {children}
                </View>
            )}
        </View>
    );
}

/**
 * The tactic picker of a card: its stages with their rules, and the outcome of the one that is open.
 *
 * @param {import('./TrackerSheet').TrackerSheetProps & {slot: import('core/games/tactics').TacticSlot}} props
 */
export function CardTacticSheet({tracker, slot, onClose}) {
    const {state} = tracker;
    const {pointsPerTactic} = getTacticRules(state.game);
    const card = state.game.armies[slot.side].cards[slot.slotIndex];
    const cardRules = useSeasonRules(state.game)?.battleTacticCards.find(({id}) => id === card?.id);
    const attempt = findAttempt(state, slot);
    const [points, setPoints] = useState(attempt?.isAchieved ? attempt.points : pointsPerTactic);

    // Another device can remove the card while the sheet is open.
    if (!card) {
        return null;
    }

    const stages = listCardStages(state, slot);
    return (
        <BottomSheet
            title={card.name}
            subtitle={`${POSSESSIVES[slot.side]} battle tactic card · Round ${slot.round}`}
            footer={
                stages.some(({isEditable}) => isEditable) && (
                    <OutcomeButtons tracker={tracker} attempt={{...slot, points}} onRecorded={onClose} />
                )
            }
            onClose={onClose}>
            {state.rounds[slot.round - 1].seizingSide === slot.side && <SeizedNotice />}
            {cardRules?.setupText ? <RuleMarkup text={cardRules.setupText} color="textSecondary" /> : null}
            <Card>
                {stages.map((stage, index) => (
                    <StageItem
                        key={stage.stage}
                        stage={stage}
                        previousStage={stages[index - 1]}
                        ruleText={cardRules?.tactics[index]?.body}
                        availablePoints={pointsPerTactic}>
                        {stage.isEditable && (
                            <Card>
                                <Stepper
                                    label="Victory points"
                                    value={points}
                                    max={99}
                                    onChange={(value) => setPoints(value)}
                                />
                            </Card>
                        )}
                    </StageItem>
                ))}
            </Card>
        </BottomSheet>
    );
}

const useStyles = createThemedStyles((colors) => ({
    editable: {backgroundColor: colors.accentSubtle},
    details: {
        gap: SPACING.gap,
        paddingLeft: STAGE_MARK_SIZE + 2 * SPACING.card,
        paddingRight: SPACING.card,
        paddingBottom: SPACING.card,
    },
}));
