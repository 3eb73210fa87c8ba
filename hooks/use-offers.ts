import { useEffect, useState } from 'react';

import { REQUEST_TIMEOUT_MS } from '@/api/base-query';
import type { Offer } from '@/domain/offers';

import { useServices } from './use-services';

interface Offers {
  /** Null while loading; empty when the store is unavailable. */
  offers: Offer[] | null;
  reloadOffers: () => void;
}

export function useOffers(): Offers {
  const { billing } = useServices();
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const isLoading = offers === null;

  useEffect(() => {
    if (!isLoading) return undefined;
    // A response that arrives after the timeout still replaces the error state.
    const timer = setTimeout(() => setOffers([]), REQUEST_TIMEOUT_MS);
    billing.getOffers().then(setOffers, () => setOffers((current) => current ?? []));
    return (): void => clearTimeout(timer);
  }, [billing, isLoading]);

  return { offers, reloadOffers: () => setOffers(null) };
}
