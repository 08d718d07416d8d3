import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PaywallReason } from '@/features/billing/paywallText';
import type { ReturnItem } from '@/features/storage/returnItemSchema';

export type RouteParams = {
  Returns: { status: ReturnItem['status'] };
  AddReturn: { linkText?: string } | undefined;
  Detail: { itemId: string };
  ReceiptReview: { itemId: string };
  ReceiptPhoto: { itemId: string };
  Settings: undefined;
  Paywall: { reason: PaywallReason };
};

export type ScreenProps<Route extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Route
>;
