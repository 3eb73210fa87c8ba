import type { Page } from '@playwright/test';

import type { FakeBilling } from '@/dev/services/billing';
import type { StoreAccount } from '@/dev/services/billing-account';

export function updateStoreAccount(page: Page, changes: Partial<StoreAccount>): Promise<void> {
  return page.evaluate((account) => (devApp.services.billing as FakeBilling).updateAccount(account), changes);
}

export function approvePendingPurchase(page: Page): Promise<void> {
  return page.evaluate(() => (devApp.services.billing as FakeBilling).approvePendingPurchase());
}
