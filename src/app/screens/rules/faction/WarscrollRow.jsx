import {StyleSheet, View} from 'react-native';
import {describePastSeasons, listCharacteristics} from 'core/rules';
import {joinDetails} from 'core/text';
import {Span, Text, Touchable} from 'app/components';
import {CharacteristicColumns, describeCharacteristics} from 'app/components/rules/CharacteristicColumns';
import {useTextFit} from 'app/hooks/useTextFit';
import {CONTROL_HEIGHT, SPACING} from 'app/theme';

const COLUMN_WIDTHS = [38, 38, 34, 34];

/** A Move such as 2D6+3" extends to the left of its heading. */
const WIDE_COLUMN_WIDTHS = [58, ...COLUMN_WIDTHS.slice(1)];
const MAX_NARROW_MOVE_LENGTH = 4;

/**
 * The column headings above the rows of warscrolls like `warscroll`.
 *
 * @param {{warscroll: import('core/ports/apiSchema').Warscroll}} props
 */
export function WarscrollHeadings({warscroll}) {
    return (
        !useTextFit().isNarrow && (
            <View style={styles.headings}>
                <CharacteristicColumns
                    characteristics={listCharacteristics(warscroll).slice(0, COLUMN_WIDTHS.length)}
                    columnWidths={COLUMN_WIDTHS}
                    isHeading
                />
            </View>
        )
    );
}

/**
 * A warscroll's name, cost and characteristics.
 *
 * @param {object} props
 * @param {import('core/rules/armyCatalog').CatalogWarscroll} props.item
 * @param {import('./sections').ArmyContext} props.context
 */
export function WarscrollRow({item: {name, points, warscroll, armyUnit}, context: {rules, army, openLink}}) {
    const {isNarrow} = useTextFit();
    const characteristics = listCharacteristics(warscroll).slice(0, COLUMN_WIDTHS.length);
    const detail = joinDetails([
        points !== undefined && `${points} pts`,
        armyUnit?.unitSizeMin > 1 && `${armyUnit.unitSizeMin} models`,
        warscroll.wardSave && `Ward\u00a0${warscroll.wardSave}+`,
    ]);
    const status = armyUnit?.isLegends ? 'Legends' : describePastSeasons(armyUnit?.seasonIds, rules.seasons);
    const link = {
        type: 'warscroll',
        factionId: rules.faction.id,
        warscrollId: warscroll.id,
        armyId: army.id,
        armyUnitId: armyUnit?.id,
    };

    return (
        <Touchable
            aria-label={[name, detail, status, describeCharacteristics(characteristics)].filter(Boolean).join(', ')}
            onPress={() => openLink(link)}
            style={styles.row}>
            <View style={styles.texts}>
                <Text variant="strong">{name}</Text>
                {detail ? (
                    <Text variant="caption" color="textSecondary">
                        {detail}
                        {status ? <Span color="warning">{` · ${status}`}</Span> : null}
                    </Text>
                ) : null}
                {isNarrow && (
                    <Text variant="caption" color="textTertiary">
                        {joinDetails(characteristics.map(({shortLabel, value}) => `${shortLabel}\u00a0${value}`))}
                    </Text>
                )}
            </View>
            {!isNarrow && (
                <CharacteristicColumns
                    characteristics={characteristics}
                    columnWidths={warscroll.move?.length > MAX_NARROW_MOVE_LENGTH ? WIDE_COLUMN_WIDTHS : COLUMN_WIDTHS}
                    color="textSecondary"
                />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    headings: {paddingRight: 7},
    row: {
        minHeight: CONTROL_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: SPACING.gap,
        paddingLeft: SPACING.card,
        paddingRight: 6,
    },
    texts: {flex: 1, gap: 2},
});
