import Check from 'lucide-react-native/icons/check';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {getNextStage, STAGES} from 'core/collection';
import {formatCount} from 'core/text';
import {CardItem, Diamond, Icon, IconButton, Row, Span, StatusBadge, Text} from 'app/components';
import {RecordSyncBadge} from 'app/components/sync/RecordSyncBadge';
import {usePhotoFileUri, usePhotoRefusal} from 'app/hooks/usePhoto';
import {createThemedStyles, RADII, TARGET_SIZE} from 'app/theme';
import {STAGE_APPEARANCES} from './stageAppearances';

const THUMBNAIL_SIZE = 38;

function PhotoThumbnail({photoUri}) {
    const uri = usePhotoFileUri(photoUri);
    return uri ? (
        <Image source={{uri}} resizeMethod="resize" accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />
    ) : (
        <Icon source={ImageIcon} color="textTertiary" />
    );
}

function PhotoRefusalBadge({photoUri}) {
    return usePhotoRefusal(photoUri) && <StatusBadge label="Photo not synced" tone="warning" />;
}

function StageDiamonds({stage}) {
    return (
        <Row gap={2}>
            {STAGES.map((otherStage, index) => {
                const isReached = index <= STAGES.indexOf(stage);
                const color = isReached ? STAGE_APPEARANCES[stage].color : 'borderStrong';
                return <Diamond key={otherStage} color={color} isOutlined={!isReached} />;
            })}
        </Row>
    );
}

function AdvanceControl({item, isReadOnly, onAdvance}) {
    const styles = useStyles();
    const nextStage = getNextStage(item.stage);
    if (isReadOnly || !nextStage) {
        return (
            <View style={styles.statusIcon}>
                {isReadOnly ? (
                    <Icon source={Lock} size={18} color="textTertiary" />
                ) : (
                    <Icon source={Check} color="accent" />
                )}
            </View>
        );
    }
    return (
        <IconButton
            icon={ChevronsRight}
            tone="accent"
            accessibilityLabel={`Advance ${item.name} to ${STAGE_APPEARANCES[nextStage].label}`}
            onPress={() => onAdvance(item)}
        />
    );
}

/**
 * One item: its photo or stage icon, its stage, and the key that advances it.
 *
 * @type {React.FC<{
 *     item: import('core/collection/items').ItemSummary,
 *     isReadOnly: boolean,
 *     onOpen: (itemId: string) => void,
 *     onAdvance: (item: import('core/collection/items').ItemSummary) => void,
 * }>}
 */
export const ItemRow = memo(function ItemRowContent({item, isReadOnly, onOpen, onAdvance}) {
    const styles = useStyles();
    const {name, quantity, stage, photoUri, conflictOf} = item;
    const {label, icon, color} = STAGE_APPEARANCES[stage];
    return (
        <CardItem
            title={
                <>
                    {name}
                    <Span color="textSecondary">{`\u00A0×${quantity}`}</Span>
                </>
            }
            titleVariant="label"
            titleLineCount={6}
            aria-label={`${name}, ${formatCount(quantity, 'miniature')}, ${label}${conflictOf ? ', other version' : ''}`}
            leading={
                <View style={styles.thumbnail}>
                    {photoUri ? <PhotoThumbnail photoUri={photoUri} /> : <Icon source={icon} color={color} />}
                </View>
            }
            // Advancing a conflict copy would keep it, and so count its models twice.
            action={!conflictOf && <AdvanceControl item={item} isReadOnly={isReadOnly} onAdvance={onAdvance} />}
            onPress={() => onOpen(item.id)}
            style={styles.row}>
            <Row style={styles.stage}>
                <StageDiamonds stage={stage} />
                <Text variant="caption" color="textSecondary">
                    {label}
                </Text>
                <RecordSyncBadge summary={item} />
                {photoUri ? <PhotoRefusalBadge photoUri={photoUri} /> : null}
            </Row>
        </CardItem>
    );
});

const useStyles = createThemedStyles((colors) => ({
    row: {minHeight: 60},
    thumbnail: {
        width: THUMBNAIL_SIZE,
        height: THUMBNAIL_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: RADII.field,
        backgroundColor: colors.surfaceRaised,
    },
    stage: {flexWrap: 'wrap', rowGap: 4, marginTop: 2},
    statusIcon: {width: TARGET_SIZE, alignItems: 'center'},
}));
