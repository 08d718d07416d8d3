import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { formatMoney } from '@/lib/money';
import { formatCount } from '@/lib/text';
import { useToday } from '@/services/ClockProvider';
import { useLocale, useServices } from '@/services/ServicesContext';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useIsCompact } from '@/theme/useTheme';

import { URGENT_DAY_COUNT } from '../deadline';
import { computeTotals, type Split, type Totals } from '../totals';

interface TotalDescription {
  headline: string;
  otherCurrencies: string | null;
  split: Split;
  urgentText: string;
  laterText: string | null;
}

/** The split is in money when one currency's amounts tell the whole story, and else in items. */
function describeTotals(
  { byCurrency, itemCounts }: Totals,
  deviceCurrency: string,
  locale: string,
): TotalDescription {
  const [lead, ...others] = byCurrency;
  const itemCount = itemCounts.urgent + itemCounts.later;
  const formatLead = (amount: number): string =>
    formatMoney(amount, lead?.currency ?? deviceCurrency, locale);
  const isSplitByAmount =
    lead !== undefined &&
    others.length === 0 &&
    lead.urgent > 0 === itemCounts.urgent > 0 &&
    lead.later > 0 === itemCounts.later > 0;
  const split = isSplitByAmount ? lead : itemCounts;
  const formatShare = (share: number): string =>
    isSplitByAmount ? formatLead(share) : formatCount(share, 'item');
  const otherAmounts = others.map(
    ({ amount, currency }) => `+\u00a0${formatMoney(amount, currency, locale)}`,
  );
  return {
    headline:
      lead || itemCount === 0 ? formatLead(lead?.amount ?? 0) : formatCount(itemCount, 'item'),
    otherCurrencies: otherAmounts.join('   ') || null,
    split,
    urgentText: `${split.urgent > 0 ? formatShare(split.urgent) : 'Nothing'} due within ${URGENT_DAY_COUNT} days`,
    laterText: split.later > 0 ? `${formatShare(split.later)} later` : null,
  };
}

export function TotalPanel({ items }: { items: readonly ReturnItem[] }): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const locale = useLocale();
  const today = useToday();
  const deviceCurrency = useServices().localization.getCurrency();
  const totals = useMemo(
    () => computeTotals(items, today, deviceCurrency),
    [items, today, deviceCurrency],
  );
  const { headline, otherCurrencies, split, urgentText, laterText } = describeTotals(
    totals,
    deviceCurrency,
    locale,
  );
  const splitSum = split.urgent + split.later;

  return (
    <View accessible testID="total" style={styles.panel}>
      <View style={styles.headline}>
        <Text
          variant={isCompact ? 'display' : 'total'}
          color="onSummary"
          adjustsFontSizeToFit
          numberOfLines={1}
        >
          {headline}
        </Text>
        <Text color="onSummaryMuted">still returnable</Text>
      </View>
      {otherCurrencies !== null && (
        <Text variant="bodyMedium" color="onSummary">
          {otherCurrencies}
        </Text>
      )}
      {splitSum > 0 && (
        <>
          <View style={styles.bar}>
            {split.urgent > 0 && (
              <View
                style={[
                  styles.segment,
                  styles.urgent,
                  { flexGrow: (100 * split.urgent) / splitSum },
                ]}
              />
            )}
            {split.later > 0 && (
              <View style={[styles.segment, { flexGrow: (100 * split.later) / splitSum }]} />
            )}
          </View>
          <View style={styles.legend}>
            <Text variant="captionMedium" color={split.urgent > 0 ? 'urgent' : 'onSummaryMuted'}>
              {urgentText}
            </Text>
            {laterText !== null && (
              <Text variant="captionMedium" color="onSummaryMuted">
                {laterText}
              </Text>
            )}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.summary,
  },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  bar: { flexDirection: 'row', gap: 3, marginVertical: 10 },
  segment: {
    minWidth: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.summaryBar,
  },
  urgent: { backgroundColor: colors.urgent },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
