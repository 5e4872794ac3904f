import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import {memo} from 'react';
import {SectionList, StyleSheet} from 'react-native';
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
            points={choice.points}
            excessPoints={choice.excessPoints}
            objection={choice.objection}
            onOpen={() => onOpenWarscroll(armyUnit.warscrollId, armyUnit.id)}
            onAdd={() => onAdd(choice)}
        />
    );
}, isEqual);

function createSections(choices, availableTitle) {
    const choicesByKey = groupBy(choices, classifyUnitChoice);
    return [
        {key: 'available', title: availableTitle, color: 'accent'},
        {key: 'overPoints', title: 'Over your points', color: 'danger'},
        {key: 'noSlot', title: 'No slot left', color: 'warning'},
        {key: 'illegal', title: 'Would break a rule', color: 'warning'},
    ]
        .filter(({key}) => choicesByKey[key])
        .map((section) => ({...section, data: choicesByKey[section.key]}));
}

/**
 * An army's units: first those that fit, then the rest with the reason.
 *
 * @param {object} props Also accepts the props of `SectionList`.
 * @param {import('core/armyLists/unitChoices').UnitChoice[]} props.choices
 * @param {string} props.availableTitle
 * @param {(choice: import('core/armyLists/unitChoices').UnitChoice) => void} props.onAdd
 * @param {(warscrollId: string, armyUnitId: string) => void} props.onOpenWarscroll
 * @param {() => void} [props.onExplain]
 */
export function UnitChoiceList({choices, availableTitle, onAdd, onOpenWarscroll, onExplain, ...listProps}) {
    return (
        <SectionList
            {...SCROLL_PROPS}
            sections={createSections(choices, availableTitle)}
            keyExtractor={({armyUnit}) => armyUnit.id}
            stickySectionHeadersEnabled={false}
            windowSize={5}
            contentContainerStyle={styles.content}
            renderSectionHeader={({section: {key, title, color}}) => (
                <SectionHeader
                    title={title}
                    color={color}
                    actionLabel={key === 'available' && onExplain ? 'Why these?' : undefined}
                    onAction={onExplain}
                />
            )}
            renderItem={({item, index, section}) => (
                <CardSlice isFirst={index === 0} isLast={index === section.data.length - 1}>
                    <UnitChoiceRow choice={item} onAdd={onAdd} onOpenWarscroll={onOpenWarscroll} />
                </CardSlice>
            )}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SPACING.screen, paddingBottom: 4},
});
