import chunk from 'lodash/chunk.js';
import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'app/components';
import {CharacteristicStepper} from './CharacteristicStepper';

/**
 * Lays out steppers in two columns, as one row of a card.
 *
 * @param {{children: React.ReactNode}} props
 */
export function StepperGrid({children}) {
    return chunk(Children.toArray(children), 2).map(([first, second], rowIndex) => (
        <Fragment key={first.key}>
            {rowIndex > 0 && <Divider />}
            <View style={styles.row}>
                <View style={styles.cell}>{first}</View>
                {second && <Divider isVertical />}
                {second && <View style={styles.cell}>{second}</View>}
            </View>
        </Fragment>
    ));
}

/**
 * A `StepperGrid` that edits some characteristics of a weapon or a target.
 *
 * @param {object} props
 * @param {string[]} props.characteristics
 * @param {Record<string, unknown>} props.values
 * @param {(values: Record<string, unknown>) => void} props.onChange
 * @param {string} [props.ownerName]
 */
export function CharacteristicGrid({characteristics, values, onChange, ownerName}) {
    return (
        <StepperGrid>
            {characteristics.map((characteristic) => (
                <CharacteristicStepper
                    key={characteristic}
                    characteristic={characteristic}
                    ownerName={ownerName}
                    value={values[characteristic]}
                    onChange={(value) => onChange({...values, [characteristic]: value})}
                />
            ))}
        </StepperGrid>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    cell: {flex: 1},
});
