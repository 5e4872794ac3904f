import {StyleSheet, View} from 'react-native';
import {BannerRod, Diamond, FactionPanel, getFactionIcon, Icon, Text} from 'app/components';
import {useGameFactions} from 'app/hooks/useGameFactions';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING} from 'app/theme';
import {getSideName, getSideSetup} from 'core/games';

/**
 * The two sides of a set-up as hanging banners.
 *
 * @param {{setup: import('core/games/setup').GameSetup}} props
 */
export function VersusBanners({setup}) {
    const factions = useGameFactions(setup);
    const {isNarrow} = useTextFit();

    function renderBanner(side) {
        return (
            <FactionPanel faction={factions[side]} edgeDepth={20} style={styles.banner}>
                <Icon source={getFactionIcon(factions[side])} size={40} strokeWidth={1.5} color="onFaction" />
                <Text
                    variant={isNarrow ? 'heading' : 'title'}
                    color="onFaction"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    minimumFontScale={0.7}
                    style={styles.text}>
                    {getSideName(setup, side)}
                </Text>
                <Text variant="caption" color="onFaction" align="center" numberOfLines={2} style={styles.text}>
                    {getSideSetup(setup, side).factionName || 'No faction yet'}
                </Text>
            </FactionPanel>
        );
    }

    return (
        <View style={styles.container}>
            <BannerRod style={styles.rod} />
            <View style={styles.row}>
                {renderBanner('me')}
                <View style={styles.versus}>
                    <Diamond size={40} isOutlined>
                        <Text variant="heading" color="accent" maxFontSizeMultiplier={1} style={styles.versusText}>
                            vs
                        </Text>
                    </Diamond>
                </View>
                {renderBanner('opponent')}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {marginTop: SPACING.gap},
    rod: {marginHorizontal: -SPACING.gap},
    row: {flexDirection: 'row', gap: 4},
    banner: {flex: 1, minHeight: 148, paddingTop: SPACING.gap, paddingBottom: 28, paddingHorizontal: 10},
    text: {maxWidth: '100%'},
    versus: {justifyContent: 'center', paddingBottom: SPACING.card},
    versusText: {marginTop: -4},
});
