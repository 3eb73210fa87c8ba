import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

export const PLANS = ['yearly', 'monthly'] as const;
export type SubscriptionPlan = (typeof PLANS)[number];

export const PRODUCT_IDS: Record<SubscriptionPlan, string> = {
  yearly: 'awwab.premium.yearly',
  monthly: 'awwab.premium.monthly',
};

export interface Offer {
  plan: SubscriptionPlan;
  /** The recurring price, formatted by the store. */
  formattedPrice: string;
  priceMicros: number;
  currencyCode: string;
  /** Null when the store account is not eligible for a trial. */
  trialDays: number | null;
}

const MONTH_COUNTS: Record<SubscriptionPlan, number> = { yearly: 12, monthly: 1 };
const DAYS_PER_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };
const MICROS_PER_UNIT = 1_000_000;

/** Converts an ISO 8601 period such as `P2W` or `P1W3D` to days. */
export function parsePeriodDays(period: string): number {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (days, [, count, unit = '']) => days + Number(count) * (DAYS_PER_UNIT[unit] ?? 0),
    0,
  );
}

export function findPlan(productId: string | null | undefined): SubscriptionPlan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

export function formatMonthlyPrice(offer: Offer): string {
  const amount = offer.priceMicros / MICROS_PER_UNIT / MONTH_COUNTS[offer.plan];
  return new Intl.NumberFormat(undefined, { style: 'currency', currency: offer.currencyCode }).format(amount);
}

/** Returns the end of the trial if the offer has one, otherwise the end of the first paid period. */
export function computeRenewalDate(offer: Offer, now: Date): Date {
  return offer.trialDays === null ? addMonths(now, MONTH_COUNTS[offer.plan]) : addDays(now, offer.trialDays);
}
