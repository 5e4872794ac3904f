import Lightbulb from 'lucide-react-native/icons/lightbulb';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {listHints} from 'core/armyLists';
import {Card, CardItem, FigureRow, Section} from 'app/components';
import {CoverageItem} from 'app/components/collection/CoverageItem';

/**
 * A list's drops, units, models and total health.
 *
 * @param {{resolvedList: import('core/armyLists/resolveList').ResolvedList}} props
 */
export function ListFigures({resolvedList: {dropCount, fieldedUnits, modelCount, totalHealth}}) {
    return (
        <FigureRow
            figures={[
                {value: dropCount, label: dropCount === 1 ? 'drop' : 'drops'},
                {value: fieldedUnits.length, label: fieldedUnits.length === 1 ? 'unit' : 'units'},
                {value: modelCount, label: modelCount === 1 ? 'model' : 'models'},
                {value: totalHealth || '–', label: 'health'},
            ]}
        />
    );
}

/**
 * The end of the editor: the list's figures, its unused choices and its notes.
 *
 * @param {import('./useListEditor').EditorProps} props
 */
export function ListOverview({resolvedList, editor}) {
    if (resolvedList.fieldedUnits.length === 0) {
        return null;
    }
    return (
        <Section title="Overview">
            <Card>
                <ListFigures resolvedList={resolvedList} />
                {listHints(resolvedList).map(({key, title, fix}) => (
                    <CardItem
                        key={key}
                        icon={Lightbulb}
                        title={title}
                        titleVariant="label"
                        hasChevron
                        onPress={() => editor.runAction(fix)}
                    />
                ))}
                <CoverageItem resolvedList={resolvedList} />
                <CardItem
                    icon={NotebookPen}
                    title="Notes"
                    detail={resolvedList.list.notes || 'Add a game plan or reminders'}
                    hasChevron
                    onPress={() => editor.runAction({kind: 'editNotes'})}
                />
            </Card>
        </Section>
    );
}
