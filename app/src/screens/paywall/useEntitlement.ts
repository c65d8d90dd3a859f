import { localTime } from '@crews/contract/zones';
import { entitlementOf } from '@crews/core/entitlement';
import { usePhone } from '../../hooks/usePhone';
import { useSlot } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { GROUNDS, SETTLED_AT } from '../../pro/settlePlan';

/** The plan with its grounds, as of the moment when it was last worked out. */
export function useEntitlement() {
  const { clock } = usePhone().ports;
  const { format } = useWords();
  const grounds = useSlot(GROUNDS);
  const now = useSlot(SETTLED_AT) ?? 0;
  const entitlement = entitlementOf(grounds, now);
  const { purchase } = grounds.account;
  const lastsElsewhere = purchase !== null && (purchase.renews || purchase.until === null);
  return {
    grounds,
    now,
    entitlement,
    dateOf: (instant: number) => format.date(localTime(instant, clock.timeZone()).day, 'dated'),
    /** Buying again would be paying twice. */
    paid: entitlement.source === 'purchase' || (entitlement.source === 'account' && lastsElsewhere),
  };
}
