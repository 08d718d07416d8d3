import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LightStatusBar } from '@/components/LightStatusBar';
import { ScreenFooter } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { type BillingMessage, PURCHASE_MESSAGES } from '@/features/billing/billingMessages';
import { PaywallHero } from '@/features/billing/components/PaywallHero';
import { ProBenefits } from '@/features/billing/components/ProBenefits';
import { describeMissedSlots } from '@/features/billing/paywallText';
import { usePriceQuery, usePurchase, useRestore } from '@/features/billing/useBilling';
import { useStoredData } from '@/features/storage/useStoredData';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/services/ClockProvider';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { reason } = route.params;
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const { items, entitlement } = useStoredData();
  const missedSlotsNote = describeMissedSlots(items, useToday());
  const isFocused = useIsFocused();
  const [outcome, setOutcome] = useState<BillingMessage | null>(null);
  const { data: price, isFetching: isLoadingPrice, refetch: reloadPrice } = usePriceQuery();
  const purchase = usePurchase(setOutcome);
  const restore = useRestore(setOutcome);

  // A purchase, a restore and a late approval all end here.
  useEffect(() => {
    if (!entitlement.isPro || !isFocused) return;
    showToast({ message: PURCHASE_MESSAGES.owned.message, icon: 'check-decagram' });
    navigation.goBack();
  }, [entitlement.isPro, isFocused, navigation]);

  function startRequest(request: { start(): void }): void {
    setOutcome(null);
    request.start();
  }

  function renderMainButton(): ReactElement {
    if (isLoadingPrice) return <Button label="Getting the price…" isBusy onPress={reloadPrice} />;
    if (!price) return <Button label="Try again" onPress={() => reloadPrice()} />;
    return (
      <Button
        label={purchase.isPending ? 'Waiting for the store…' : `Buy for ${price}`}
        isBusy={purchase.isPending}
        isDisabled={restore.isPending}
        onPress={() => startRequest(purchase)}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <LightStatusBar />
      <View style={{ height: insets.top, backgroundColor: colors.summary }} />
      <ScrollView bounces={false}>
        <PaywallHero reason={reason} />
        <View style={styles.content}>
          <ProBenefits />
          {reason === 'limit' && missedSlotsNote !== null && <Banner message={missedSlotsNote} />}
        </View>
      </ScrollView>
      <ScreenFooter>
        {outcome && !outcome.isOwned && <Banner tone={outcome.tone} message={outcome.message} />}
        {!outcome && !isLoadingPrice && !price && (
          <Banner
            icon="cloud-off-outline"
            message="Couldn’t get the price from the store. Check your connection."
          />
        )}
        {renderMainButton()}
        <View style={styles.secondaryActions}>
          <Button
            label="Restore"
            variant="text"
            isBusy={restore.isPending}
            isDisabled={purchase.isPending}
            onPress={() => startRequest(restore)}
            style={styles.fill}
          />
          <Button label="Not now" variant="text" onPress={navigation.goBack} style={styles.fill} />
        </View>
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl },
  secondaryActions: { flexDirection: 'row' },
});
