import {format} from 'date-fns/format';
import {Card, CardItem, FactionEmblem, Section, Text} from 'app/components';
import {useGameFactions} from 'app/hooks/useGameFactions';
import {getSideSetup, SIDES} from 'core/games';
import {formatCount, joinDetails} from 'core/text';
import {BASIS_LABELS, getEndReasonLabels} from './endingLabels';

/**
 * The notes and the set-up of a saved game.
 *
 * @param {{game: import('core/ports/apiSchema').Game, outcome: import('core/games/result').Outcome}} props
 */
export function GameDetails({game, outcome}) {
    const factions = useGameFactions(game);

    function renderArmy(side) {
        const {factionName, list} = getSideSetup(game, side);
        const {dropCount} = game.armies[side];
        const roleName = game.attacker === side ? 'Attacker' : 'Defender';
        return (
            <CardItem
                key={side}
                title={factionName}
                detail={joinDetails([
                    list?.name,
                    dropCount > 0 && formatCount(dropCount, 'drop'),
                    game.season && game.attacker && roleName,
                ])}
                leading={<FactionEmblem faction={factions[side]} width={26} />}
            />
        );
    }

    return (
        <>
            {game.notes.trim() !== '' && (
                <Section title="Notes">
                    <Card isPadded>
                        <Text selectable>{game.notes.trim()}</Text>
                    </Card>
                </Section>
            )}
            <Section title="The game" caption={format(game.startedAt, 'd MMM yyyy')}>
                <Card>
                    {SIDES.map(renderArmy)}
                    <CardItem
                        title={joinDetails([game.eventName.trim(), game.season?.name ?? 'Open play'])}
                        titleVariant="label"
                        detail={joinDetails([
                            game.isManualEntry ? 'Final score only' : getEndReasonLabels(game)[game.endReason],
                            outcome.basis === 'tieBreak' && BASIS_LABELS.tieBreak,
                            outcome.basis === 'override' && 'Result set by you',
                        ])}
                    />
                </Card>
            </Section>
        </>
    );
}
