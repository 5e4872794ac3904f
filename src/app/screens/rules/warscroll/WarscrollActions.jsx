import Dices from 'lucide-react-native/icons/dices';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {canTakeSide} from 'core/damage';
import {Button, ScreenFooter} from 'app/components';
import {AddToListSheet} from 'app/components/lists/AddToListSheet';
import {useTextFit} from 'app/hooks/useTextFit';

/**
 * The footer of a warscroll. Only a unit that an army offers can be added to a list, and a warscroll without weapons
 * enters the calculator as the target.
 *
 * @param {object} props
 * @param {string} props.factionId
 * @param {import('core/ports/apiSchema').Warscroll} props.warscroll
 * @param {ReturnType<typeof import('core/rules').findUnitOffer>} props.offer
 * @param {(sides: {attacker?: object, target?: object}) => void} props.onOpenCalculator
 * @param {(listId: string) => void} props.onOpenList
 */
export function WarscrollActions({factionId, warscroll, offer, onOpenCalculator, onOpenList}) {
    const [isAddingToList, setIsAddingToList] = useState(false);
    const hasRoomForIcons = !useTextFit().isNarrow;
    const calculatorSide = ['attacker', 'target'].find((side) => canTakeSide(warscroll, side));
    const unitIds = {factionId, warscrollId: warscroll.id, armyId: offer?.army.id, armyUnitId: offer?.armyUnit.id};

    return (
        <ScreenFooter>
            {offer && (
                <Button
                    label="Add to list"
                    variant="secondary"
                    icon={hasRoomForIcons ? Plus : undefined}
                    flex={2}
                    onPress={() => setIsAddingToList(true)}
                />
            )}
            <Button
                label="Use in calculator"
                icon={hasRoomForIcons ? Dices : undefined}
                flex={3}
                isDisabled={!calculatorSide}
                onPress={() => onOpenCalculator({[calculatorSide]: unitIds})}
            />
            {isAddingToList && offer && (
                <AddToListSheet {...unitIds} onOpenList={onOpenList} onClose={() => setIsAddingToList(false)} />
            )}
        </ScreenFooter>
    );
}
