import {SectionList, StyleSheet} from 'react-native';
import {
    Card,
    CardItem,
    CardSlice,
    FactionEmblem,
    LoadingState,
    Notice,
    SCROLL_PROPS,
    SectionHeader,
    Text,
} from 'app/components';
import {useFaction} from 'app/hooks';
import {SPACING} from 'app/theme';

function renderSectionHeader({section}) {
    return section.title ? <SectionHeader title={section.title} /> : null;
}

function EmptyContent({status, notice}) {
    if (status?.isError) {
        return (
            <Notice
                tone="danger"
                title="The units couldn’t be read"
                actionLabel="Retry"
                onAction={status.refetch}
                style={styles.empty}
            />
        );
    }
    return status?.isPending ? <LoadingState style={styles.empty} /> : <Notice {...notice} style={styles.empty} />;
}

/**
 * A row for a faction or a list. Once it is open, it heads its units and leads back to the others.
 *
 * @param {{factionId: string, title: string, detail?: string, isOpen?: boolean, onPress: () => void}} props
 */
export function GroupItem({factionId, isOpen = false, ...itemProps}) {
    const emblem = <FactionEmblem faction={useFaction(factionId)} width={30} />;

    if (!isOpen) {
        return <CardItem leading={emblem} hasChevron {...itemProps} />;
    }
    return (
        <Card>
            <CardItem
                leading={emblem}
                titleVariant="heading"
                trailing={
                    <Text variant="label" color="accent">
                        Change
                    </Text>
                }
                {...itemProps}
            />
        </Card>
    );
}

/**
 * The scrolling content of the unit picker, with its loading, failed and empty states.
 *
 * @template Item
 * @param {object} props
 * @param {{title?: string, data: Item[]}[]} props.sections
 * @param {(item: Item) => React.ReactNode} props.renderRow
 * @param {{title: string, detail?: string}} props.emptyNotice
 * @param {{isPending: boolean, isError: boolean, refetch: () => void}} [props.status]
 * @param {React.ReactElement} [props.header]
 */
export function PickerList({sections, renderRow, emptyNotice, status, header}) {
    return (
        <SectionList
            {...SCROLL_PROPS}
            stickySectionHeadersEnabled={false}
            initialNumToRender={16}
            sections={sections.filter(({data}) => data.length > 0)}
            renderSectionHeader={renderSectionHeader}
            renderItem={({item, index, section}) => (
                <CardSlice isFirst={index === 0} isLast={index === section.data.length - 1}>
                    {renderRow(item)}
                </CardSlice>
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={<EmptyContent status={status} notice={emptyNotice} />}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SPACING.screen, paddingVertical: 4},
    empty: {marginTop: SPACING.gap},
});
