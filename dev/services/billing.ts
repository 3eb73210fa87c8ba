import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';

import type { Offer, SubscriptionPlan } from '@/domain/offers';
import type { Billing, PurchaseResult, StoreTransaction } from '@/services/billing.service';

import { DEFAULT_STORE_ACCOUNT, STORE_ACCOUNT_KEY, type StoreAccount } from './billing-account';

/** A store that grants, refuses, cancels or defers purchases. As in a real store, its state outlives the app. */
export class FakeBilling implements Billing {
  private readonly listeners = new Set<() => void>();

  async getOffers(): Promise<Offer[]> {
    const { isTrialEligible } = await this.connectToStore();
    const terms = { currencyCode: 'GBP', trialDays: isTrialEligible ? 14 : null };
    return [
      { plan: 'yearly', formattedPrice: '£39.99', priceMicros: 39_990_000, ...terms },
      { plan: 'monthly', formattedPrice: '£5.99', priceMicros: 5_990_000, ...terms },
    ];
  }

  startTrial(plan: SubscriptionPlan): Promise<PurchaseResult> {
    return this.requestPayment('trial', plan);
  }

  purchase(plan: SubscriptionPlan): Promise<PurchaseResult> {
    return this.requestPayment('active', plan);
  }

  restore(): Promise<StoreTransaction | null> {
    return this.currentEntitlement();
  }

  async currentEntitlement(): Promise<StoreTransaction | null> {
    const { transaction, transactionState } = await this.connectToStore();
    return transactionState === 'pending' ? null : transaction;
  }

  async getUnfinishedTransactions(): Promise<StoreTransaction[]> {
    const { transaction, transactionState } = await this.connectToStore();
    return transaction && transactionState === 'unfinished' ? [transaction] : [];
  }

  finishTransaction(): Promise<void> {
    return this.updateAccount({ transactionState: 'finished' });
  }

  subscribeToTransactions(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async approvePendingPurchase(): Promise<void> {
    await this.updateAccount({ transactionState: 'unfinished', isTrialEligible: false });
    this.listeners.forEach((listener) => listener());
  }

  async updateAccount(changes: Partial<StoreAccount>): Promise<void> {
    const account = { ...(await this.readAccount()), ...changes };
    await AsyncStorage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(account));
  }

  private async readAccount(): Promise<StoreAccount> {
    const json = await AsyncStorage.getItem(STORE_ACCOUNT_KEY);
    return { ...DEFAULT_STORE_ACCOUNT, ...(JSON.parse(json ?? '{}') as Partial<StoreAccount>) };
  }

  private async connectToStore(): Promise<StoreAccount> {
    const account = await this.readAccount();
    if (account.connection === 'unavailable') throw new Error('FakeBilling connection is "unavailable"');
    if (account.connection === 'unresponsive') return new Promise(() => {});
    return account;
  }

  private async requestPayment(kind: 'trial' | 'active', plan: SubscriptionPlan): Promise<PurchaseResult> {
    const { outcome } = await this.connectToStore();
    if (outcome === 'refuse') throw new Error('FakeBilling outcome is "refuse"');
    if (outcome === 'cancel') return { status: 'cancelled' };

    const id = `${plan}-${nanoid()}`;
    const transaction: StoreTransaction = { id, store: 'app_store', receipt: `dev:${kind}:${id}` };
    if (outcome === 'pending') {
      await this.updateAccount({ transaction, transactionState: 'pending' });
      return { status: 'pending' };
    }
    await this.updateAccount({ transaction, transactionState: 'unfinished', isTrialEligible: false });
    return { status: 'purchased', transaction };
  }
}
