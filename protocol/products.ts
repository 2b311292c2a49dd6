export const PREMIUM_MONTHLY = 'premium.monthly';

/** How long Premium lasts past its expiry, while a store would be retrying the renewal. */
export const GRACE_DAYS = 3;

/** What the local version of billing issues in place of a store's receipt. */
export function localReceipt(productId: string, purchaseId: string): string {
  return `local:${productId}:${purchaseId}`;
}

/** The product that a local receipt names, or null if it isn't one. */
export function localReceiptProduct(receipt: string): string | null {
  return /^local:([\w.]+):[\da-f-]{36}$/.exec(receipt)?.[1] ?? null;
}
