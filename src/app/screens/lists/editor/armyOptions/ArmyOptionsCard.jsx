import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {listOfferedKinds} from 'core/armyLists';
import {joinDetails, joinNames} from 'core/text';
import {Card, Divider, Icon, Text, Touchable} from 'app/components';
import {CONTROL_HEIGHT, SPACING} from 'app/theme';

const CELLS = [
    {label: 'Formation', kinds: ['formation']},
    {label: 'Terrain', kinds: ['terrain']},
    {label: 'Lores', kinds: ['spellLore', 'prayerLore', 'manifestationLore']},
    {label: 'Tactic cards', kinds: ['battleTacticCard']},
];

function OptionCell({label, choices, onPress}) {
    const names = choices.map(({name}) => name);
    const points = sumBy(choices, 'points');
    return (
        <Touchable aria-label={`${label}: ${joinNames(names) || 'None'}`} onPress={onPress} style={styles.cell}>
            <View style={styles.texts}>
                <Text variant="overline" color="textTertiary" numberOfLines={1}>
                    {joinDetails([label, points > 0 && `${points} pts`])}
                </Text>
                <View style={styles.names}>
                    <Text
                        variant="label"
                        color={names.length > 0 ? 'textPrimary' : 'accent'}
                        numberOfLines={1}
                        style={styles.name}>
                        {names[0] ?? 'Choose'}
                    </Text>
                    {names.length > 1 && (
                        <Text variant="label" color="textSecondary">
                            +{names.length - 1}
                        </Text>
                    )}
                </View>
            </View>
            <Icon source={ChevronDown} size={16} color="textTertiary" />
        </Touchable>
    );
}

/**
 * The chosen formation, terrain, lores and cards, one cell for each that the army and season offer.
 *
 * @param {import('../useListEditor').EditorProps} props
 */
export function ArmyOptionsCard({resolvedList, editor}) {
    const offeredKinds = listOfferedKinds(resolvedList);
    const choices = [...resolvedList.options, ...resolvedList.battleTacticCards];
    const cells = CELLS.map(({label, kinds}) => ({
        label,
        optionKinds: kinds.filter((kind) => offeredKinds.includes(kind)),
    })).filter(({optionKinds}) => optionKinds.length > 0);
    if (cells.length === 0) {
        return null;
    }
    return (
        <Card>
            {chunk(cells, 2).map((rowCells) => (
                <View key={rowCells[0].label} style={styles.row}>
                    {rowCells.map(({label, optionKinds}, index) => (
                        <Fragment key={label}>
                            {index > 0 && <Divider isVertical />}
                            <OptionCell
                                label={label}
                                choices={choices.filter(({kind}) => optionKinds.includes(kind))}
                                onPress={() => editor.runAction({kind: 'chooseOptions', optionKinds})}
                            />
                        </Fragment>
                    ))}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    cell: {
        flex: 1,
        minHeight: CONTROL_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        padding: SPACING.gap,
        paddingLeft: SPACING.card,
    },
    texts: {flex: 1, gap: 2},
    names: {flexDirection: 'row', gap: 4},
    name: {flexShrink: 1},
});
