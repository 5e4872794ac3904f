import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeDefaultWeapons, describeWeaponOption, listCharacteristics, listKeywords} from 'core/rules';
import {Card} from 'app/components';
import {AbilityCard} from 'app/components/rules/AbilityCard';
import {RuleMarkup} from 'app/components/rules/RuleMarkup';
import {WeaponTable} from 'app/components/rules/WeaponTable';
import {SPACING} from 'app/theme';
import {BattleProfile} from './BattleProfile';
import {CharacteristicRow} from './Characteristics';
import {Keywords} from './Keywords';
import {RegimentOptions} from './RegimentOptions';

function Equipment({warscroll}) {
    const optionTexts = (warscroll.weaponOptions ?? []).map((option) => `• ${describeWeaponOption(warscroll, option)}`);
    const lines = [describeDefaultWeapons(warscroll), ...optionTexts].filter(Boolean);

    return (
        lines.length > 0 && (
            <Card isPadded>
                <RuleMarkup lead="Equipment" text={lines.join('\n')} />
            </Card>
        )
    );
}

/**
 * Everything on a warscroll beneath its name.
 *
 * @type {React.FC<{
 *     rules: import('core/rules/factionRules').FactionRules,
 *     warscroll: import('core/ports/apiSchema').Warscroll,
 *     offer: ReturnType<typeof import('core/rules').findUnitOffer>,
 *     onOpenPage: (link: import('core/rules/bookmarks').PageLink) => void,
 * }>}
 */
export const WarscrollContent = memo(function WarscrollSections({rules, warscroll, offer, onOpenPage}) {
    const keywords = listKeywords(warscroll, offer?.armyUnit);

    return (
        <View style={styles.content}>
            <CharacteristicRow characteristics={listCharacteristics(warscroll)} />
            <WeaponTable weapons={warscroll.weapons} />
            <Equipment warscroll={warscroll} />
            {warscroll.abilities.map((ability, index) => (
                <AbilityCard key={index} ability={ability} />
            ))}
            {keywords.length > 0 && <Keywords keywords={keywords} />}
            <BattleProfile warscroll={warscroll} offer={offer} />
            {offer && <RegimentOptions rules={rules} offer={offer} onOpenPage={onOpenPage} />}
        </View>
    );
});

const styles = StyleSheet.create({
    content: {gap: SPACING.gap, padding: SPACING.screen, paddingTop: 4},
});
