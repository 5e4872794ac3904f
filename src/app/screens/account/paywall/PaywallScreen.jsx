import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import BookOpen from 'lucide-react-native/icons/book-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import {
    Button,
    Divider,
    Icon,
    IconButton,
    Notice,
    Row,
    Screen,
    ScreenContent,
    Span,
    Text,
    useBottomPadding,
} from 'app/components';
import {PurchaseNotice} from 'app/components/premium/PurchaseNotice';
import {useExternalPages} from 'app/hooks/useExternalPages';
import {usePremium} from 'app/hooks/usePremium';
import {SPACING} from 'app/theme';
import {PremiumOverview} from './PremiumOverview';
import {usePaywall} from './usePaywall';

const SHORT_DISPLAY_HEIGHT = 780;
const RENEWAL_ADVERBS = {week: 'weekly', month: 'monthly', year: 'yearly'};

const NOTICES_BY_OUTCOME = {
    failed: {tone: 'danger', title: 'The store didn’t answer', detail: 'Check your connection and try again.'},
    pending: {
        tone: 'accent',
        icon: Hourglass,
        title: 'Your payment is waiting for approval',
        detail: 'Premium unlocks as soon as the store confirms it.',
    },
    nothingToRestore: {
        title: 'No subscription to restore',
        detail: 'Subscribed on another device? Sign in under More.',
    },
};

function FreeFeatures() {
    return (
        <Row gap={SPACING.card} style={styles.freeFeatures}>
            <Icon source={BookOpen} color="success" />
            <Text variant="caption" color="textSecondary" style={styles.freeText}>
                <Span color="textPrimary" font="semiBold">
                    Always free:
                </Span>{' '}
                every rule and warscroll, the list builder, the game tracker and the calculator.
            </Text>
        </Row>
    );
}

function Price({product, isLoading}) {
    return (
        <View style={styles.price}>
            {product ? (
                <Row gap={6} style={styles.amount}>
                    <Text variant="display">{product.price}</Text>
                    <Text color="textSecondary">{`a ${product.period}`}</Text>
                </Row>
            ) : (
                <Text color="textSecondary" align="center">
                    {isLoading ? 'Asking the store for the price…' : 'The price isn’t available yet'}
                </Text>
            )}
        </View>
    );
}

function RenewalTerms({product}) {
    const {openTerms, openPrivacyPolicy} = useExternalPages();

    return (
        <Text variant="caption" color="textTertiary" align="center">
            {`Renews ${RENEWAL_ADVERBS[product?.period] ?? 'automatically'} until you cancel in your store account. `}
            <Span role="link" onPress={openTerms} style={styles.link}>
                Terms
            </Span>
            {'\u00A0·\u00A0'}
            <Span role="link" onPress={openPrivacyPolicy} style={styles.link}>
                Privacy
            </Span>
        </Text>
    );
}

function Offer({paywall, notice}) {
    const {product, outcome, activity, startPurchase, startRestore, retryRequest} = paywall;
    const {isPremium} = usePremium();
    const primaryAction =
        outcome === 'failed'
            ? {label: 'Try again', icon: RotateCcw, onPress: retryRequest}
            : {label: 'Subscribe', onPress: startPurchase};

    return (
        <View style={[styles.offer, {paddingBottom: useBottomPadding()}]}>
            {notice ? <Notice {...notice} /> : <PurchaseNotice />}
            {!isPremium && (
                <>
                    <Price product={product} isLoading={activity === 'product'} />
                    <Button
                        {...primaryAction}
                        isBusy={activity === 'purchase' || activity === 'product'}
                        isDisabled={activity === 'restore'}
                    />
                </>
            )}
            <Button
                label="Restore purchases"
                variant="text"
                isBusy={activity === 'restore'}
                isDisabled={activity === 'purchase'}
                onPress={startRestore}
            />
            <RenewalTerms product={product} />
        </View>
    );
}

/**
 * Offers the subscription. Its owner closes or replaces it when the player becomes premium.
 *
 * @param {{onClose: () => void}} props
 */
export function PaywallScreen({onClose}) {
    const insets = useSafeAreaInsets();
    const isCompact = useWindowDimensions().height < SHORT_DISPLAY_HEIGHT;
    const paywall = usePaywall();
    const notice = NOTICES_BY_OUTCOME[paywall.outcome];

    return (
        <Screen>
            <View style={[styles.close, {top: insets.top}]}>
                <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
            </View>
            <ScreenContent style={{marginTop: insets.top}} contentContainerStyle={styles.content}>
                <PremiumOverview isCompact={isCompact} />
                {!notice && <FreeFeatures />}
            </ScreenContent>
            {isCompact && <Divider />}
            <Offer paywall={paywall} notice={notice} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    close: {position: 'absolute', left: 4, zIndex: 1},
    content: {justifyContent: 'center', paddingTop: SPACING.gap, paddingBottom: 0},
    freeFeatures: {paddingHorizontal: SPACING.screen + 1, paddingVertical: SPACING.gap},
    freeText: {flex: 1},
    offer: {paddingTop: SPACING.gap, paddingHorizontal: SPACING.screen},
    price: {minHeight: 60, justifyContent: 'center'},
    amount: {alignItems: 'baseline', justifyContent: 'center', flexWrap: 'wrap'},
    link: {textDecorationLine: 'underline'},
});
