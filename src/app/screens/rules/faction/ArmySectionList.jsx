import {memo} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {CardSlice, getAllianceColor, SCROLL_PROPS, SectionHeader, useBottomPadding} from 'app/components';
import {SPACING} from 'app/theme';

const SectionItem = memo(function SectionItemContent({Item, isCard, isFirst, isLast, item, context}) {
    const content = <Item item={item} context={context} />;
    return (
        <View style={[styles.margins, !isCard && !isFirst && styles.spaced]}>
            {isCard ? (
                <CardSlice isFirst={isFirst} isLast={isLast}>
                    {content}
                </CardSlice>
            ) : (
                content
            )}
        </View>
    );
});

/**
 * A virtualised list of an army's sections.
 *
 * @param {object} props Also accepts the props of `SectionList`.
 * @param {import('./sections').ArmySection[]} props.sections
 * @param {import('./sections').ArmyContext} props.context
 */
export function ArmySectionList({context, ...listProps}) {
    const color = getAllianceColor(context.rules.faction.grandAlliance);

    return (
        <Animated.SectionList
            {...SCROLL_PROPS}
            {...listProps}
            stickySectionHeadersEnabled={false}
            initialNumToRender={12}
            windowSize={7}
            contentContainerStyle={[styles.content, {paddingBottom: useBottomPadding()}]}
            renderSectionHeader={({section}) => (
                <View style={styles.margins}>
                    <SectionHeader title={section.key} color={color} trailing={section.headings} />
                </View>
            )}
            renderItem={({item, index, section: {Item, isCard, data}}) => (
                <SectionItem
                    Item={Item}
                    isCard={isCard}
                    isFirst={index === 0}
                    isLast={index === data.length - 1}
                    item={item}
                    context={context}
                />
            )}
        />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
    margins: {paddingHorizontal: SPACING.screen},
    spaced: {paddingTop: SPACING.gap},
});
