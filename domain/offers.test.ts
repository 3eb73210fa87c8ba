import { computeRenewalDate, formatMonthlyPrice, type Offer, parsePeriodDays } from './offers';

const OFFER: Offer = {
  plan: 'yearly',
  formattedPrice: '£39.99',
  priceMicros: 39_990_000,
  currencyCode: 'GBP',
  trialDays: null,
};

it.each(['P2W', 'P14D', 'P1W7D'])('parses %s as 14 days', (period) => {
  expect(parsePeriodDays(period)).toBe(14);
});

it.each([
  ['GBP', 39_990_000, /3[.,]33(?!\d)/],
  ['JPY', 6_000_000_000, /500(?![.,])/],
  ['KWD', 12_500_000, /1[.,]042/],
])('formats a monthly price with the minor units of %s', (currencyCode, priceMicros, expected) => {
  expect(formatMonthlyPrice({ ...OFFER, currencyCode, priceMicros })).toMatch(expected);
});

it.each([
  [{ trialDays: 14 }, '2027-02-14'],
  [{ plan: 'monthly' }, '2027-02-28'],
  [{ plan: 'yearly' }, '2028-01-31'],
] as const)('renews %j bought on 31 January on %s', (overrides, expectedDate) => {
  const renewalDate = computeRenewalDate({ ...OFFER, ...overrides }, new Date('2027-01-31T12:00'));

  expect(renewalDate).toEqual(new Date(`${expectedDate}T12:00`));
});
