import { useEffect, useState } from 'react';
import { usePhone } from '../../hooks/usePhone';
import type { Offer } from '../../pro/purchases';

/** The store's prices: null while they load, and empty when it has none to give. */
export function useOffers() {
  const { pro } = usePhone();
  const [offers, setOffers] = useState<Offer[] | null>(null);
  useEffect(() => {
    if (offers === null) pro.offers().then(setOffers, () => setOffers([]));
  }, [offers, pro]);
  return { offers, retry: () => setOffers(null) };
}
