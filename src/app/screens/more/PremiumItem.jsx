import {format} from 'date-fns/format';
import {StyleSheet, View} from 'react-native';
import {BannerRod, Button, CardItem} from 'app/components';
import {BrandBanner} from 'app/components/premium/BrandBanner';
import {useObservable, useServices} from 'app/hooks';
import {useExternalPages} from 'app/hooks/useExternalPages';
import {usePremium} from 'app/hooks/usePremium';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING} from 'app/theme';

function describePremium({status, expiresAt}) {
    if (status === 'free') {
        return {title: 'Go Premium', detail: 'You’re on the free plan', actionLabel: 'Subscribe'};
    }
    const date = format(expiresAt, 'd MMM yyyy');
    switch (status) {
        case 'expired':
            return {title: 'Premium ended', detail: `Expired on ${date}`, actionLabel: 'Renew'};
        case 'grace':
            return {title: 'Payment problem', detail: `Premium lasts until ${date}`, actionLabel: 'Fix it'};
        default:
            return {title: 'Premium', detail: `Active until ${date}`, actionLabel: 'Manage'};
    }
}

/**
 * The row with the premium status, and the button that starts or manages the subscription.
 *
 * @param {{onSubscribe: () => void}} props
 */
export function PremiumItem({onSubscribe}) {
    const premiumStatus = usePremium();
    const entitlement = useObservable(useServices().premium.entitlement);
    const {openSubscriptionSettings} = useExternalPages();
    const {isNarrow} = useTextFit();
    const {isPremium, status} = premiumStatus;
    const {title, detail, actionLabel} = describePremium(premiumStatus);
    const isManagedElsewhere = isPremium && (!entitlement || entitlement.status === 'expired');
    const button = !isManagedElsewhere && (
        <Button
            label={actionLabel}
            variant={status === 'active' ? 'secondary' : 'primary'}
            onPress={isPremium ? openSubscriptionSettings : onSubscribe}
            style={isNarrow ? styles.buttonBelow : styles.buttonBeside}
        />
    );

    return (
        <CardItem
            title={title}
            titleVariant="heading"
            detail={isManagedElsewhere ? `${detail}. Manage it on the device where you subscribed.` : detail}
            isHighlighted
            style={styles.row}
            leading={
                <View style={styles.mark}>
                    <BannerRod style={styles.rod} />
                    <BrandBanner width={28} height={40} />
                </View>
            }
            action={!isNarrow && button}>
            {isNarrow && button}
        </CardItem>
    );
}

const styles = StyleSheet.create({
    row: {minHeight: 76},
    mark: {width: 40, alignItems: 'center'},
    rod: {width: 44},
    buttonBelow: {marginTop: 6, marginBottom: 3},
    buttonBeside: {minWidth: 108, marginRight: SPACING.gap},
});
