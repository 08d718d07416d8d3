import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useActionMutation } from '@/features/storage/useActionMutation';
import { useServices } from '@/services/ServicesContext';

import {
  type BillingMessage,
  describeBillingError,
  PURCHASE_MESSAGES,
  RESTORE_MESSAGES,
} from './billingMessages';
import { buyUpgrade, restorePurchase } from './entitlementActions';

interface BillingRequest {
  start(): void;
  isPending: boolean;
}

export function usePriceQuery(): UseQueryResult<string | null> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['getPrice'], queryFn: () => billing.getPrice(), gcTime: 0 });
}

export function usePurchase(onOutcome: (outcome: BillingMessage) => void): BillingRequest {
  const { mutate, isPending } = useActionMutation('buyUpgrade', buyUpgrade, {
    onSuccess: ({ status }) => onOutcome(PURCHASE_MESSAGES[status]),
    onError: (error) => onOutcome(describeBillingError(error, PURCHASE_MESSAGES.failed)),
  });
  return { start: () => mutate(), isPending };
}

export function useRestore(onOutcome: (outcome: BillingMessage) => void): BillingRequest {
  const { mutate, isPending } = useActionMutation('restorePurchase', restorePurchase, {
    onSuccess: ({ status }) => onOutcome(RESTORE_MESSAGES[status]),
    onError: (error) => onOutcome(describeBillingError(error, RESTORE_MESSAGES.unknown)),
  });
  return { start: () => mutate(), isPending };
}
