import xor from 'lodash/xor.js';
import {memo} from 'react';
import {listAntiKeywords, setTargetUnit} from 'core/damage';
import {formatKeyword} from 'core/rules';
import {joinDetails} from 'core/text';
import {Card, ToggleItem} from 'app/components';
import {describeDefences} from '../describeDefences';
import {SourceSection} from './SourceSection';
import {CharacteristicGrid} from './StepperGrid';
import {UnitCard} from './UnitCard';

const CHARACTERISTICS = ['save', 'wardSave', 'health', 'modelCount'];

function ManualTarget({profile, antiKeywords, onChange}) {
    return (
        <Card>
            <CharacteristicGrid
                ownerName="Target"
                characteristics={CHARACTERISTICS}
                values={profile}
                onChange={onChange}
            />
            {antiKeywords.map((keyword) => (
                <ToggleItem
                    key={keyword}
                    title={formatKeyword(keyword)}
                    detail={`Anti-${formatKeyword(keyword)} weapons gain 1 Rend`}
                    isOn={profile.keywords.includes(keyword)}
                    onChange={() => onChange({...profile, keywords: xor(profile.keywords, [keyword])})}
                />
            ))}
        </Card>
    );
}

/**
 * The target's inputs: a unit, or manual characteristics with the keywords that matter to the attacker.
 *
 * @type {React.FC<{
 *     setup: import('core/damage/setup').TargetSetup,
 *     target: import('../useCalculator').LoadedSide<import('core/damage/attack').TargetSide>,
 *     attackerWarscroll?: import('core/ports/apiSchema').Warscroll,
 *     onChange: (setup: import('core/damage/setup').TargetSetup) => void,
 * }>}
 */
export const TargetSection = memo(function TargetSectionContent({setup, target, attackerWarscroll, onChange}) {
    function renderUnit(openPicker) {
        const {unit} = target;
        const detail = joinDetails([
            describeDefences(unit.warscroll),
            unit.existingDamage > 0 && `${unit.existingDamage} damage taken`,
        ]);
        return (
            <UnitCard
                sideName="target"
                unit={unit}
                detail={detail}
                onPress={openPicker}
                onChange={(nextUnit) => onChange({...setup, unit: nextUnit})}
            />
        );
    }

    return (
        <SourceSection
            title="Target"
            sideName="target"
            setup={setup}
            loadedSide={target}
            onChangeSource={(source) => onChange({...setup, source})}
            onSelectUnit={(unit) => onChange(setTargetUnit(setup, unit))}
            renderUnit={renderUnit}>
            <ManualTarget
                profile={setup.manualProfile}
                antiKeywords={attackerWarscroll ? listAntiKeywords(attackerWarscroll) : []}
                onChange={(manualProfile) => onChange({...setup, manualProfile})}
            />
        </SourceSection>
    );
});
