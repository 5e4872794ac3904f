import {StyleSheet, View} from 'react-native';
import {BottomSheet, Button, Card, Field} from 'app/components';
import {SPACING} from 'app/theme';
import {getResources, SIDES} from 'core/games';
import {POSSESSIVES} from '../../sideWords';
import {ResourceStepper} from '../ResourceStepper';
import {AttackerControl} from './AttackerControl';

/**
 * Both sides' fury level and rage dice, together because one side's dice often change the other's fury.
 *
 * @param {import('./TrackerSheet').TrackerSheetProps} props
 */
export function FurySheet({tracker, onClose}) {
    const {state, dispatch} = tracker;
    const maxLevel = state.game.season.furyRules?.maxLevel;

    return (
        <BottomSheet
            title="Fury and rage"
            subtitle="Fury carries over. Each round, it gives you new rage dice."
            footer={<Button label="Done" flex={1} onPress={onClose} />}
            onClose={onClose}>
            <AttackerControl tracker={tracker} />
            <View style={styles.columns}>
                {SIDES.map((side) => (
                    <Field key={side} label={`${POSSESSIVES[side]} army`} style={styles.column}>
                        <Card>
                            <ResourceStepper
                                dispatch={dispatch}
                                side={side}
                                resource="furyLevel"
                                value={getResources(state, side).furyLevel}
                                max={maxLevel}
                            />
                            <ResourceStepper
                                dispatch={dispatch}
                                side={side}
                                resource="rageDice"
                                value={getResources(state, side).rageDice}
                            />
                        </Card>
                    </Field>
                ))}
            </View>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    columns: {flexDirection: 'row', gap: SPACING.gap},
    column: {flex: 1},
});
