import times from 'lodash/times.js';
import {Diamond, Row} from 'app/components';

/**
 * One diamond per round, filled up to the current one. Text beside it must give the round.
 *
 * @param {{roundCount: number, currentRound: number}} props
 */
export function RoundDiamonds({roundCount, currentRound}) {
    return (
        <Row gap={4}>
            {times(roundCount, (index) => (
                <Diamond
                    key={index}
                    color={index < currentRound ? 'accent' : 'borderStrong'}
                    isOutlined={index >= currentRound}
                />
            ))}
        </Row>
    );
}
