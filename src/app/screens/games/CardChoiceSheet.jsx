import xorBy from 'lodash/xorBy.js';
import {BottomSheet, Button, Card, ChoiceItem, Notice} from 'app/components';
import {countCardSlots, setCards} from 'core/games';
import {joinDetails} from 'core/text';
import {POSSESSIVES} from './sideWords';
import {useSeasonRules} from './useSeasonRules';

function listChosenCards(setup, side) {
    return setup.armies[side].cards.filter(Boolean);
}

/**
 * Chooses a side's battle tactic cards.
 *
 * @param {import('./setup/GameSetupForm').SetupProps & {side: import('core/games/sides').Side, onClose: () => void}} props
 */
export function CardChoiceSheet({setup, side, onChange, onClose}) {
    const seasonCards = useSeasonRules(setup)?.battleTacticCards ?? [];
    const chosenCards = listChosenCards(setup, side);
    const cards = [...seasonCards, ...chosenCards.filter(({id}) => !seasonCards.some((card) => card.id === id))];
    const slotCount = countCardSlots(setup);

    function renderCard(card) {
        const isSelected = chosenCards.some(({id}) => id === card.id);
        return (
            <ChoiceItem
                key={card.id}
                isMultiple
                title={card.name}
                aria-label={card.name}
                detail={joinDetails(card.tactics.map(({name}) => name))}
                isSelected={isSelected}
                isDisabled={!isSelected && chosenCards.length >= slotCount}
                onPress={() =>
                    onChange((latest) => setCards(latest, side, xorBy(listChosenCards(latest, side), [card], 'id')))
                }
            />
        );
    }

    return (
        <BottomSheet
            title={`${POSSESSIVES[side]} tactic cards`}
            subtitle={`${chosenCards.length} of ${slotCount} chosen`}
            footer={<Button label="Done" flex={1} onPress={onClose} />}
            onClose={onClose}>
            {cards.length > 0 ? (
                <Card>{cards.map(renderCard)}</Card>
            ) : (
                <Notice
                    title="The loaded rules have no cards for this season"
                    detail="Add their points with the Tactic VP stepper."
                />
            )}
        </BottomSheet>
    );
}
