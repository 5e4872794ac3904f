import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import {memo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {classifyUnitChoice, formatNotableKeywords} from 'core/armyLists';
import {formatCount, joinDetails, joinNames} from 'core/text';
import {CardSlice, SCROLL_PROPS, SectionHeader, Span} from 'app/components';
import {SPACING} from 'app/theme';
import {ChoiceRow} from './ChoiceRow';

const UnitChoiceRow = memo(function UnitChoiceRowContent({choice, onAdd, onOpenWarscroll}) {
    const {armyUnit, keywords, companionNames, copyCount} = choice;
    const description = joinDetails([
        armyUnit.unitSizeMin > 1 && formatCount(armyUnit.unitSizeMin, 'model'),
        ...formatNotableKeywords(keywords),
        armyUnit.isUnique && 'Unique',
        companionNames.length > 0 && `With ${joinNames(companionNames)}`,
    ]);
    return (
        <ChoiceRow
            name={armyUnit.name}
            detail={
                <>
                    {description}
                    {copyCount > 0 && <Span color="accent">{` · ${copyCount}\u00A0in\u00A0list`}</Span>}
                </>
            }
            ownedCount={choice.ownedCount}
            points={choice.points}
            excessPoints={choice.excessPoints}
            objection={classifyUnitChoice(choice) === 'noSlot' ? null : choice.objection}
            isDiscouraged={choice.objection !== null}
            onOpen={() => onOpenWarscroll(armyUnit.warscrollId, armyUnit.id)}
            onAdd={() => onAdd(choice)}
        />
    );
}, isEqual);

/** Headings and units are rows of one list, so that a unit stays mounted when an add moves it to another section. */
function createRows(choices, availableTitle) {
    const choicesByKey = groupBy(choices, classifyUnitChoice);
    return [
        {key: 'available', title: availableTitle, color: 'accent'},
        {key: 'overPoints', title: 'Over your points', color: 'danger'},
        {key: 'noSlot', title: 'The regiment is full', color: 'warning'},
        {key: 'illegal', title: 'Would break a rule', color: 'warning'},
    ]
        .filter(({key}) => choicesByKey[key])
        .flatMap((heading) => [
            heading,
            ...choicesByKey[heading.key].map((choice, index, sectionChoices) => ({
                key: choice.armyUnit.id,
                choice,
                isFirst: index === 0,
                isLast: index === sectionChoices.length - 1,
            })),
        ]);
}

/**
 * An army's units: first those that fit, then the rest with the reason.
 *
 * @param {object} props Also accepts the props of `FlatList`.
 * @param {import('./UnitFilters').UnitChoice[]} props.choices
 * @param {string} props.availableTitle
 * @param {(choice: import('core/armyLists/unitChoices').UnitChoice) => void} props.onAdd
 * @param {(warscrollId: string, armyUnitId: string) => void} props.onOpenWarscroll
 * @param {() => void} [props.onExplain]
 */
export function UnitChoiceList({choices, availableTitle, onAdd, onOpenWarscroll, onExplain, ...listProps}) {
    function renderRow({item: {title, color, choice, isFirst, isLast}, index}) {
        if (!choice) {
            const actionLabel = index === 0 && onExplain ? 'Why these?' : undefined;
            return <SectionHeader title={title} color={color} actionLabel={actionLabel} onAction={onExplain} />;
        }
        return (
            <CardSlice isFirst={isFirst} isLast={isLast}>
                <UnitChoiceRow choice={choice} onAdd={onAdd} onOpenWarscroll={onOpenWarscroll} />
            </CardSlice>
        );
    }

    return (
        <FlatList
            {...SCROLL_PROPS}
            data={createRows(choices, availableTitle)}
            renderItem={renderRow}
            windowSize={3}
            contentContainerStyle={styles.content}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SPACING.screen, paddingBottom: 4},
});
