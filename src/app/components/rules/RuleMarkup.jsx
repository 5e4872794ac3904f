import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {parseMarkup} from 'core/rules';
import {Span, Text} from '../Text';

function getRunFont({isBold, isItalic, isKeyword}) {
    if (isBold || isKeyword) {
        return isItalic ? 'semiBoldItalic' : 'semiBold';
    }
    return isItalic ? 'italic' : null;
}

function renderRun(run, index) {
    const font = getRunFont(run);
    return font ? (
        <Span key={index} font={font}>
            {run.text}
        </Span>
    ) : (
        run.text
    );
}

/**
 * Rule text with its bold, italics, keywords and bullets. `lead` is an accent word before it, such as "Effect".
 *
 * @type {React.FC<{text: string, lead?: string, color?: import('app/theme').ColorName}>}
 */
export const RuleMarkup = memo(function RuleMarkupContent({text, lead, color}) {
    const paragraphs = parseMarkup(text);
    if (lead && paragraphs[0]?.isBullet) {
        paragraphs.unshift({isBullet: false, runs: []});
    }

    return (
        <View style={styles.paragraphs}>
            {paragraphs.map(({isBullet, runs}, index) =>
                isBullet ? (
                    <View key={index} style={styles.bulletRow}>
                        <Text color="accent">•</Text>
                        <Text color={color} style={styles.bulletText}>
                            {runs.map(renderRun)}
                        </Text>
                    </View>
                ) : (
                    <Text key={index} color={color}>
                        {lead && index === 0 ? <Span color="accent" font="semiBold">{`${lead}: `}</Span> : null}
                        {runs.map(renderRun)}
                    </Text>
                ),
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    paragraphs: {gap: 4},
    bulletRow: {flexDirection: 'row', gap: 8, paddingLeft: 4},
    bulletText: {flex: 1},
});
