import {BottomSheet} from '../sheets/BottomSheet';
import {AbilityCard} from './AbilityCard';

/**
 * A titled group of abilities, such as a formation or a lore. `children` follow the cards.
 *
 * @param {object} props Also accepts the props of `BottomSheet`.
 * @param {import('core/ports/apiSchema').RuleText[]} props.abilities
 * @param {React.ReactNode} [props.children]
 */
export function AbilitySheet({abilities, children, ...sheetProps}) {
    return (
        <BottomSheet {...sheetProps}>
            {abilities.map((ability, index) => (
                <AbilityCard key={index} ability={ability} />
            ))}
            {children}
        </BottomSheet>
    );
}
