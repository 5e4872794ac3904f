import clamp from 'lodash/clamp.js';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {formatCount, joinDetails} from 'core/text';
import {BannerRod, FactionPanel, Icon, Text} from 'app/components';
import {useFaction} from 'app/hooks';
import {HERALDRY_COLORS, RADII, SPACING} from 'app/theme';

/** A camera needs dark modules on a light ground, in both themes. */
const CODE_COLORS = {module: '#131110', ground: '#FFFDF7'};
const MIN_SIZE = 208;
const MAX_SIZE = 248;
const QUIET_ZONE = 16;

/** The height of everything in the sheet other than the code. */
const SURROUNDING_HEIGHT = 500;

/**
 * A faction banner with a list's name and a QR code. Without a `value`, it shows `icon` and `message` in that position.
 *
 * @param {object} props
 * @param {import('core/armyLists/resolveList').ResolvedList} props.resolvedList
 * @param {string | null} props.value
 * @param {import('../Icon').IconSource} props.icon
 * @param {string} props.message
 */
export function QrBanner({resolvedList, value, icon, message}) {
    const {list, armyOfRenownName, factionName, totalPoints, dropCount} = resolvedList;
    const faction = useFaction(list.factionId);
    const size = clamp(useWindowDimensions().height - SURROUNDING_HEIGHT, MIN_SIZE, MAX_SIZE);
    // On a short display, wrapped titles would push the code out of view.
    const lineCount = size === MAX_SIZE ? 2 : 1;

    return (
        <View style={styles.banner}>
            <BannerRod style={styles.rod} />
            <FactionPanel faction={faction} edgeDepth={20}>
                <View style={styles.titles}>
                    <Text
                        variant="figureSmall"
                        color="onFaction"
                        align="center"
                        isProportional
                        numberOfLines={lineCount}>
                        {list.name}
                    </Text>
                    <Text variant="caption" color="onFaction" align="center" numberOfLines={lineCount}>
                        {joinDetails([
                            armyOfRenownName ?? factionName,
                            `${totalPoints} pts`,
                            lineCount > 1 && formatCount(dropCount, 'drop'),
                        ])}
                    </Text>
                </View>
                {value ? (
                    <View accessible role="img" aria-label="QR code" style={[styles.tile, styles.code]}>
                        <QRCode
                            value={value}
                            ecl="L"
                            size={size - 2 * QUIET_ZONE}
                            color={CODE_COLORS.module}
                            backgroundColor={CODE_COLORS.ground}
                        />
                    </View>
                ) : (
                    <View style={[styles.tile, styles.placeholder, {width: size, minHeight: size}]}>
                        <Icon source={icon} size={40} strokeWidth={1.5} color="emblemBorder" />
                        <Text color="onFaction" align="center">
                            {message}
                        </Text>
                    </View>
                )}
            </FactionPanel>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {width: 300, maxWidth: '92%', alignSelf: 'center', paddingTop: SPACING.gap},
    rod: {marginHorizontal: -SPACING.card},
    titles: {
        alignSelf: 'stretch',
        gap: 2,
        paddingHorizontal: SPACING.screen,
        paddingTop: SPACING.screen,
        paddingBottom: SPACING.card,
    },
    tile: {marginBottom: 20, padding: QUIET_ZONE, borderRadius: RADII.field},
    code: {backgroundColor: CODE_COLORS.ground},
    placeholder: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.card,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: HERALDRY_COLORS.emblemBorder,
    },
});
