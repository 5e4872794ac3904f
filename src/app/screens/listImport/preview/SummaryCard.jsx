import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {MAX_LIST_NAME_LENGTH} from 'core/armyLists';
import {joinDetails} from 'core/text';
import {Card, CardItem, FactionEmblem, FigureRow, IconButton, TextEntrySheet} from 'app/components';

/**
 * The list's name and faction above its counts of matched and unmatched lines.
 *
 * @param {{preview: import('./useImportPreview').ImportPreview, sourceLabel: string, onRename: (name: string) => void}} props
 */
export function SummaryCard({preview, sourceLabel, onRename}) {
    const {list, factionRules, resolvedList, unmatchedLines} = preview;
    const {factionName, armyOfRenownName, fieldedUnits, totalPoints} = resolvedList;
    const [isRenaming, setIsRenaming] = useState(false);
    const armyNames = [factionName, armyOfRenownName].filter((name) => name && name !== list.name);
    const figures = [
        {value: fieldedUnits.length, label: 'matched', color: 'success'},
        {
            value: unmatchedLines.length,
            label: 'unmatched',
            color: unmatchedLines.length > 0 ? 'warning' : 'textTertiary',
        },
        {value: totalPoints, label: 'points'},
    ];

    return (
        <>
            <Card>
                <CardItem
                    leading={<FactionEmblem faction={factionRules.faction} />}
                    title={list.name}
                    titleVariant="heading"
                    detail={joinDetails([...armyNames, `${armyNames.length > 0 ? 'from' : 'From'} ${sourceLabel}`])}
                    action={
                        <IconButton
                            icon={Pencil}
                            accessibilityLabel="Rename list"
                            onPress={() => setIsRenaming(true)}
                        />
                    }
                />
                <FigureRow figures={figures} />
            </Card>
            {isRenaming && (
                <TextEntrySheet
                    title="Rename list"
                    label="List name"
                    initialText={list.name}
                    maxLength={MAX_LIST_NAME_LENGTH}
                    findError={(name) => (name ? null : 'Enter a name')}
                    onSubmit={onRename}
                    onClose={() => setIsRenaming(false)}
                />
            )}
        </>
    );
}
