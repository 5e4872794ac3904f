import {useState} from 'react';
import {BottomSheet, Card, CardItem, Screen, ScreenContent, ScreenHeader, Section, Text} from 'app/components';
import licences from '../../../../assets/licences.json';

const SECTIONS = [
    {title: 'Fonts', entries: licences.fonts},
    {title: 'Libraries', entries: licences.libraries},
];

/**
 * Credits the fonts and libraries in the app, with their licences.
 *
 * @param {{onBack: () => void}} props
 */
export function LicencesScreen({onBack}) {
    const [openEntry, setOpenEntry] = useState(null);

    return (
        <Screen>
            <ScreenHeader title="Licences" onBack={onBack} />
            <ScreenContent hasBottomInset>
                {SECTIONS.map(({title, entries}) => (
                    <Section key={title} title={title} caption={String(entries.length)}>
                        <Card>
                            {entries.map((entry) => (
                                <CardItem
                                    key={entry.name}
                                    title={entry.name}
                                    valueText={entry.licence}
                                    hasChevron
                                    onPress={() => setOpenEntry(entry)}
                                />
                            ))}
                        </Card>
                    </Section>
                ))}
            </ScreenContent>
            {openEntry && (
                <BottomSheet
                    title={`${openEntry.licence} licence`}
                    subtitle={openEntry.name}
                    onClose={() => setOpenEntry(null)}>
                    <Text color="textSecondary">
                        {openEntry.text ?? `Its authors publish it under the ${openEntry.licence} licence.`}
                    </Text>
                </BottomSheet>
            )}
        </Screen>
    );
}
