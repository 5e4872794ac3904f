import partition from 'lodash/partition.js';
import {useMemo, useState} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {validateList} from 'core/armyLists';
import {CardSlice, SCROLL_PROPS, SectionHeader} from 'app/components';
import {SPACING} from 'app/theme';
import {MatchedOptionRow, MatchedUnitRow, SkippedOptionRow, ViolationRow} from './PreviewRows';
import {ReplacementSheet} from './ReplacementSheet';
import {UnmatchedLineCard} from './UnmatchedLineCard';

/** Enough rows for a 2,000-point list. */
const INITIAL_ROW_COUNT = 30;

function createCardSection(header, data, renderRow) {
    return {
        key: header.title,
        header,
        data,
        keyExtractor: (item, index) => String(index),
        renderItem: ({item, index}) => (
            <CardSlice isFirst={index === 0} isLast={index === data.length - 1}>
                {renderRow(item)}
            </CardSlice>
        ),
    };
}

function renderSectionHeader({section}) {
    return <SectionHeader {...section.header} />;
}

/**
 * The lines of an import: what needs fixing, what matched, what is left out and which rules the list breaks.
 *
 * @param {object} props
 * @param {import('./useImportPreview').ImportPreview} props.preview
 * @param {React.ReactNode} props.header
 * @param {(printedName: string, name: string) => void} props.onCorrect
 */
export function PreviewList({preview, header, onCorrect}) {
    const {resolvedList, unmatchedLines, skippedOptions} = preview;
    const {army, season, units, regimentsOfRenown, options, battleTacticCards} = resolvedList;
    const [lineToReplace, setLineToReplace] = useState(null);
    const violations = useMemo(() => validateList(resolvedList), [resolvedList]);
    const [missingOptions, surplusOptions] = partition(skippedOptions, {reason: 'missing'});
    const renderSkippedOption = (option) => <SkippedOptionRow option={option} onCorrect={onCorrect} />;

    const sections = [
        {
            key: 'unmatched',
            header: {title: 'Needs a look', color: 'warning', caption: 'Skipped unless fixed'},
            data: unmatchedLines,
            keyExtractor: (line, index) => `${line.lineNumber ?? index} ${line.name}`,
            renderItem: ({item: line, index}) => (
                <View style={index > 0 && styles.nextCard}>
                    <UnmatchedLineCard
                        line={line}
                        armyName={army.name}
                        onCorrect={onCorrect}
                        onChooseUnit={setLineToReplace}
                    />
                </View>
            ),
        },
        createCardSection(
            {title: 'Not in the loaded rules', color: 'warning', caption: 'Skipped'},
            missingOptions,
            renderSkippedOption,
        ),
        createCardSection({title: 'Matched units', color: 'success'}, [...units, ...regimentsOfRenown], (unit) => (
            <MatchedUnitRow unit={unit} preview={preview} />
        )),
        createCardSection(
            {title: 'Army options', color: 'success', caption: `Season ${season.id}`},
            [...options, ...battleTacticCards],
            (option) => <MatchedOptionRow option={option} />,
        ),
        createCardSection(
            {title: 'More than a list holds', color: 'warning', caption: 'Skipped'},
            surplusOptions,
            renderSkippedOption,
        ),
        createCardSection(
            {title: 'Not legal yet', color: 'danger', caption: 'Imports anyway'},
            violations,
            (violation) => <ViolationRow violation={violation} />,
        ),
    ];

    return (
        <>
            <SectionList
                {...SCROLL_PROPS}
                sections={sections.filter(({data}) => data.length > 0)}
                renderSectionHeader={renderSectionHeader}
                stickySectionHeadersEnabled={false}
                initialNumToRender={INITIAL_ROW_COUNT}
                ListHeaderComponent={<View style={styles.header}>{header}</View>}
                contentContainerStyle={styles.content}
            />
            {lineToReplace && (
                <ReplacementSheet
                    printedName={lineToReplace.name}
                    army={army}
                    onSelect={(name) => onCorrect(lineToReplace.name, name)}
                    onClose={() => setLineToReplace(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen},
    header: {gap: SPACING.gap, paddingBottom: 2},
    nextCard: {marginTop: SPACING.gap},
});
