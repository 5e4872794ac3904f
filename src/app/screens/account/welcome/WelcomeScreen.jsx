import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, Screen, ScreenContent, Text, useBottomPadding} from 'app/components';
import {SPACING} from 'app/theme';
import {MagicLinkForm} from '../forms/MagicLinkForm';
import {WelcomeBanners} from './WelcomeBanners';

/**
 * The first screen of a fresh install.
 *
 * @param {object} props
 * @param {(linkRequest: import('infra/account/accountService').LinkRequest) => void} props.onLinkSent
 * @param {(email: string) => void} props.onUsePassword
 * @param {() => void} props.onContinueOffline
 */
export function WelcomeScreen({onLinkSent, onUsePassword, onContinueOffline}) {
    const insets = useSafeAreaInsets();
    const paddingBottom = useBottomPadding();

    return (
        <Screen>
            <ScreenContent style={{marginTop: insets.top}} contentContainerStyle={[styles.content, {paddingBottom}]}>
                <WelcomeBanners />
                <View style={styles.heading}>
                    <Text variant="figureLarge" isProportional align="center" role="heading">
                        Warhost
                    </Text>
                    <Text color="textSecondary" align="center">
                        {'Lists, scores, rules and odds.\nOne companion for the whole battle.'}
                    </Text>
                </View>
                <MagicLinkForm onLinkSent={onLinkSent} onUsePassword={onUsePassword} />
                <Button label="Continue offline" variant="secondary" onPress={onContinueOffline} />
                <Text variant="caption" color="textTertiary" align="center" style={styles.notice}>
                    An unofficial fan-made companion for Age of Sigmar. Not affiliated with or endorsed by Games
                    Workshop.
                </Text>
            </ScreenContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {paddingTop: SPACING.gap},
    heading: {gap: 6, paddingBottom: SPACING.screen},
    notice: {maxWidth: 320, alignSelf: 'center', paddingTop: SPACING.gap},
});
