import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {View} from 'react-native';
import {Button, Card, CardItem, Notice, Row, Span, Text} from 'app/components';
import {createThemedStyles, SPACING} from 'app/theme';

function Explanation({line, armyName}) {
    if (line.suggestion) {
        return (
            <Text color="textSecondary">
                Did you mean{' '}
                <Span color="textPrimary" font="semiBold">
                    {line.suggestion}
                </Span>
                ?
            </Text>
        );
    }
    const subject = line.kind === 'unit' ? `${armyName} unit` : 'Regiment of Renown';
    return (
        <Text color="textSecondary">
            {line.name === null
                ? 'The sender’s rules have it and yours don’t. Ask for the list as text to see its name.'
                : `The loaded rules have no ${subject} of that name.`}
        </Text>
    );
}

/**
 * A line that matched nothing, with the ways to fix it.
 *
 * @param {object} props
 * @param {import('core/listFormats/matching/draft').UnmatchedLine} props.line
 * @param {string} props.armyName
 * @param {(printedName: string, name: string) => void} props.onCorrect
 * @param {(line: import('core/listFormats/matching/draft').UnmatchedLine) => void} props.onChooseUnit
 */
export function UnmatchedLineCard({line, armyName, onCorrect, onChooseUnit}) {
    const styles = useStyles();
    const [isSkipped, setIsSkipped] = useState(false);
    const isNamed = line.name !== null;
    const title = isNamed ? `“${line.text}”` : line.text;

    if (isSkipped) {
        return (
            <Notice
                icon={CircleSlash}
                title={`Skipped ${title}`}
                actionLabel="Undo"
                onAction={() => setIsSkipped(false)}
            />
        );
    }
    return (
        <Card>
            <CardItem
                icon={TriangleAlert}
                iconColor="warning"
                title={title}
                valueText={line.lineNumber === null ? undefined : `Line ${line.lineNumber}`}
                style={styles.header}
            />
            <View style={styles.body}>
                <Explanation line={line} armyName={armyName} />
                {(line.suggestion !== null || (isNamed && line.kind === 'unit')) && (
                    <Row>
                        <Button
                            label={line.suggestion ? 'Use suggestion' : 'Choose unit'}
                            icon={line.suggestion ? Check : Search}
                            variant="secondary"
                            flex={1}
                            onPress={() =>
                                line.suggestion ? onCorrect(line.name, line.suggestion) : onChooseUnit(line)
                            }
                        />
                        <Button
                            label="Skip line"
                            variant="text"
                            onPress={() => setIsSkipped(true)}
                            style={styles.skipButton}
                        />
                    </Row>
                )}
            </View>
        </Card>
    );
}

const useStyles = createThemedStyles((colors) => ({
    header: {backgroundColor: colors.warningSubtle},
    body: {gap: SPACING.gap, padding: SPACING.card},
    skipButton: {minWidth: '30%'},
}));
