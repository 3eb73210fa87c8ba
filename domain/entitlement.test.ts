import { type Entitlement, FREE_ENTITLEMENT, getSubscriptionPhase, isPremiumAt } from './entitlement';

const NOW = new Date('2027-01-10T00:00:00Z');
const ACTIVE: Entitlement = {
  ...FREE_ENTITLEMENT,
  status: 'active',
  periodEnd: '2027-01-10T00:00:01Z',
  willRenew: true,
};

it.each([
  [{}, 'active', true],
  [{ status: 'trial' }, 'trial', true],
  [{ status: 'trial', willRenew: false }, 'cancelled', true],
  [{ isInGracePeriod: true }, 'gracePeriod', true],
  [{ periodEnd: NOW.toISOString() }, 'expired', false],
  [{ status: 'expired' }, 'expired', false],
  [FREE_ENTITLEMENT, 'free', false],
] as const)('classifies %j as %s with isPremium=%s', (overrides, phase, isPremium) => {
  const entitlement = { ...ACTIVE, ...overrides };

  expect([getSubscriptionPhase(entitlement, NOW), isPremiumAt(entitlement, NOW)]).toEqual([phase, isPremium]);
});
