import type { ActionContext } from '@/features/storage/actionContext';
import { type Entitlement, FREE_ENTITLEMENT } from '@/features/storage/entitlementSchema';
import { DEFAULT_SETTINGS, type Settings } from '@/features/storage/settingsSchema';
import type { StoredData } from '@/features/storage/storageFormat';
import { PRO_PRODUCT_ID, type PurchaseResult, type RestoreResult } from '@/services/billing';

type StoreAnswer = PurchaseResult | RestoreResult;

/** The store confirmed the purchase, but the entitlement could not be written. */
export class EntitlementSaveError extends Error {
  override name = 'EntitlementSaveError';
}

/** Custom reminder days stay stored but apply only with an entitlement. */
export function getEffectiveSettings({
  settings,
  entitlement,
}: Pick<StoredData, 'settings' | 'entitlement'>): Settings {
  return entitlement.isPro
    ? settings
    : { ...settings, reminderDays: DEFAULT_SETTINGS.reminderDays };
}

/** Runs `askStore` and caches its answer. Only `owned` and `notOwned` change the entitlement. */
async function applyStoreAnswer<Answer extends StoreAnswer>(
  { repository, clock }: ActionContext,
  askStore: () => Promise<Answer>,
): Promise<Answer> {
  const { entitlement: entitlementBeforeRequest } = await repository.getData();
  const answer = await askStore();
  const verifiedAt = clock.getNow().toISOString();

  function getNewEntitlement(current: Entitlement): Entitlement | null {
    if (answer.status === 'owned') {
      const { transactionId } = answer;
      const isCached = current.isPro && current.transactionId === transactionId;
      return isCached
        ? null
        : { isPro: true, productId: PRO_PRODUCT_ID, transactionId, verifiedAt };
    }
    // A check that began before a purchase completed must not undo that purchase.
    const isRevoked =
      answer.status === 'notOwned' && current.isPro && current === entitlementBeforeRequest;
    return isRevoked ? { ...FREE_ENTITLEMENT, verifiedAt } : null;
  }

  try {
    await repository.runTransaction(async ({ data, commit }) => {
      const entitlement = getNewEntitlement(data.entitlement);
      if (entitlement) await commit({ entitlement });
    });
  } catch (cause) {
    throw new EntitlementSaveError(`could not store the entitlement for status ${answer.status}`, {
      cause,
    });
  }
  return answer;
}

export function buyUpgrade(context: ActionContext): Promise<PurchaseResult> {
  return applyStoreAnswer(context, () => context.billing.buy());
}

export function restorePurchase(context: ActionContext): Promise<RestoreResult> {
  return applyStoreAnswer(context, () => context.billing.restore());
}

/** Checks now, on resume and on each store update. Returns the function that stops it. */
export function watchEntitlement(context: ActionContext): () => void {
  const { billing, lifecycle, crashReporter } = context;
  function updateEntitlement(askStore: () => Promise<StoreAnswer>): void {
    applyStoreAnswer(context, askStore).catch((error: unknown) =>
      crashReporter.recordError(error, 'updateEntitlement'),
    );
  }
  const checkOwnership = (): void => updateEntitlement(() => billing.isEntitled());

  const removeOwnershipListener = billing.addOwnershipListener((ownership) =>
    updateEntitlement(async () => ownership),
  );
  const removeResumeListener = lifecycle.addResumeListener(checkOwnership);
  checkOwnership();
  return () => {
    removeOwnershipListener();
    removeResumeListener();
  };
}
