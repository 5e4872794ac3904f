import sumBy from 'lodash/sumBy.js';
import Crown from 'lucide-react-native/icons/crown';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {StyleSheet} from 'react-native';
import {canHireRegimentOfRenown, describeAuxiliaryCost, describeFreeSlots} from 'core/armyLists';
import {Button, Card, DeferredContent, OutlinedEmblem, Section, Span, Text} from 'app/components';
import {SPACING} from 'app/theme';
import {ActionRow, UnitRow} from './UnitRow';

/** The rows that fill the visible area of the tallest phone. */
const VISIBLE_ROW_COUNT = 12;

/** A regiment's heading and its "Add unit" row. */
const EXTRA_ROWS_PER_REGIMENT = 2;

function isVisibleBelow(regiments) {
    return sumBy(regiments, ({units}) => units.length + EXTRA_ROWS_PER_REGIMENT) < VISIBLE_ROW_COUNT;
}

function UnitGroup({title, color, points, units, violations, editor, children}) {
    const caption = points > 0 && (
        <>
            <Span color="textPrimary" font="semiBold">
                {points}
            </Span>{' '}
            pts
        </>
    );
    return (
        <Section title={title} color={color} caption={caption}>
            <Card>
                {units.map((unit) => (
                    <UnitRow
                        key={unit.id}
                        unit={unit}
                        hasViolation={violations.some(({unitIds}) => unitIds.includes(unit.id))}
                        editor={editor}
                    />
                ))}
                {children}
            </Card>
        </Section>
    );
}

function FirstRegimentPrompt({onChooseHero}) {
    return (
        <Card isPadded style={styles.prompt}>
            <OutlinedEmblem icon={Crown} width={52} />
            <Text variant="heading" role="heading" align="center">
                Start with a regiment
            </Text>
            <Text color="textSecondary" align="center">
                Choose a hero to lead it, then add units.
            </Text>
            <Button
                label="Choose a hero"
                icon={Plus}
                variant="secondary"
                onPress={onChooseHero}
                style={styles.promptButton}
            />
        </Card>
    );
}

/**
 * A list's units by regiment, with the rows that add more.
 *
 * @param {import('./useListEditor').EditorProps} props
 */
export function Roster({resolvedList, violations, editor}) {
    const {army, units, regiments, regimentsOfRenown, auxiliaries, auxiliarySurcharge, unassignedUnits} = resolvedList;
    const groupProps = {violations, editor};
    const pickUnit = (placement) => editor.runAction({kind: 'pickUnit', placement});

    return (
        <>
            {army && units.length === 0 && <FirstRegimentPrompt onChooseHero={() => pickUnit({role: 'leader'})} />}
            {regiments.map((regiment, index) => (
                <DeferredContent key={regiment.id} isVisible={isVisibleBelow(regiments.slice(0, index))}>
                    <UnitGroup title={regiment.name} points={regiment.points} units={regiment.units} {...groupProps}>
                        {army && (
                            <ActionRow
                                icon={Plus}
                                title="Add unit"
                                aria-label={`Add unit to ${regiment.name}, ${describeFreeSlots(regiment)}`}
                                valueText={describeFreeSlots(regiment)}
                                onPress={() => pickUnit({role: 'member', regimentId: regiment.id})}
                            />
                        )}
                    </UnitGroup>
                </DeferredContent>
            ))}
            <DeferredContent isVisible={isVisibleBelow(regiments)}>
                {unassignedUnits.length > 0 && (
                    <UnitGroup
                        title="Not in a regiment"
                        color="danger"
                        points={sumBy(unassignedUnits, 'points')}
                        units={unassignedUnits}
                        {...groupProps}>
                        {army && (
                            <ActionRow
                                icon={WandSparkles}
                                title="Arrange regiments"
                                onPress={() => editor.runAction({kind: 'arrange'})}
                            />
                        )}
                    </UnitGroup>
                )}
                {regimentsOfRenown.map((regiment) => (
                    <UnitGroup
                        key={regiment.id}
                        title={regiment.name}
                        points={regiment.points}
                        units={regiment.units}
                        {...groupProps}>
                        <ActionRow
                            icon={ScrollText}
                            title="Rules and options"
                            valueText="Regiment of Renown"
                            onPress={() => editor.runAction({kind: 'editRegimentOfRenown', regimentId: regiment.id})}
                        />
                    </UnitGroup>
                ))}
                {(army || auxiliaries.length > 0) && (
                    <UnitGroup
                        title="Auxiliaries"
                        points={sumBy(auxiliaries, 'points') + auxiliarySurcharge}
                        units={auxiliaries}
                        {...groupProps}>
                        {army && (
                            <ActionRow
                                icon={Plus}
                                title="Add auxiliary unit"
                                valueText={describeAuxiliaryCost(resolvedList)}
                                onPress={() => pickUnit({role: 'auxiliary'})}
                            />
                        )}
                    </UnitGroup>
                )}
                {canHireRegimentOfRenown(resolvedList) && (
                    <UnitGroup title="Regiment of Renown" units={[]} {...groupProps}>
                        <ActionRow
                            icon={Plus}
                            title="Hire a regiment"
                            valueText="+1 drop"
                            onPress={() => editor.runAction({kind: 'pickRegimentOfRenown'})}
                        />
                    </UnitGroup>
                )}
            </DeferredContent>
        </>
    );
}

const styles = StyleSheet.create({
    prompt: {alignItems: 'center', gap: 6, padding: SPACING.screen},
    promptButton: {alignSelf: 'stretch', marginTop: SPACING.gap},
});
