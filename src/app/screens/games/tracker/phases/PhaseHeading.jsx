import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import {StyleSheet, View} from 'react-native';
import {Row, Text} from 'app/components';
import {getOtherSide, switchTurnSide} from 'core/games';
import {joinDetails} from 'core/text';
import {POSSESSIVES} from '../../sideWords';
import {LinkButton} from '../LinkButton';
import {formatPhaseTitle} from './phaseLabels';

/**
 * Names the phase, and switches to the other side's abilities. In open play it also switches whose turn it is.
 *
 * @param {object} props
 * @param {import('core/games/state').GameState} props.state
 * @param {import('core/games/phases').PhasePosition} props.position
 * @param {import('core/games/sides').Side} props.side The owner of the abilities shown.
 * @param {import('core/games/checklist').Checklist} props.checklist
 * @param {(position: import('core/games/phases').PhasePosition) => void} props.onChangePosition
 * @param {(side: import('core/games/sides').Side) => void} props.onChangeSide
 */
export function PhaseHeading({state, position, side, checklist, onChangePosition, onChangeSide}) {
    const {usedCount, usableCount} = checklist;
    const isOpenPlay = !state.game.season;
    const otherPossessive = POSSESSIVES[getOtherSide(side)];

    return (
        <View style={styles.heading}>
            <View style={styles.titles}>
                <Text variant="heading" role="heading">
                    {formatPhaseTitle(state, position)}
                </Text>
                <Text variant="caption" color={side === 'me' ? 'textSecondary' : 'warning'}>
                    {joinDetails([
                        `${POSSESSIVES[side]} abilities`,
                        usableCount > 0 && `${usedCount} of ${usableCount} used`,
                    ])}
                </Text>
            </View>
            <Row gap={4}>
                {isOpenPlay && (
                    <LinkButton
                        label={`${POSSESSIVES[getOtherSide(position.turnSide)]} turn`}
                        icon={ArrowLeftRight}
                        onPress={() => onChangePosition(switchTurnSide(position))}
                    />
                )}
                <LinkButton
                    label={`${otherPossessive} ${isOpenPlay ? 'list' : 'abilities'}`}
                    accessibilityLabel={`Show ${otherPossessive.toLowerCase()} abilities`}
                    icon={ScrollText}
                    onPress={() => onChangeSide(getOtherSide(side))}
                />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between'},
    titles: {maxWidth: '100%', paddingLeft: 4},
});
