import { FREE_HABITS } from '@crews/core';
import { isSubscription, type Purchase } from '@crews/core/entitlement';
import Sprout from 'lucide-react-native/icons/sprout';
import { useWords } from '../../hooks/useWords';
import { Row } from '../../ui/Row';
import { ProRing } from './ProRing';
import { useEntitlement } from './useEntitlement';

/** The plan in force, where it comes from and when it ends. */
export function PlanRow() {
  const { t } = useWords();
  const { entitlement, grounds, now, dateOf } = useEntitlement();
  if (entitlement.plan === 'free') {
    const detail = t('pro.status.freeDetail', { limit: FREE_HABITS });
    return <Row icon={Sprout} title={t('pro.status.free')} detail={detail} />;
  }

  const { source, until } = entitlement;

  function describeEnd(paidUntil: number | null, renews: boolean): string {
    if (until === null) return t('pro.status.forLife');
    if (paidUntil === null || paidUntil <= now) {
      return t('pro.status.unconfirmed', { date: dateOf(until) });
    }
    return t(renews ? 'pro.status.renewsOn' : 'pro.status.endsOn', { date: dateOf(paidUntil) });
  }

  function describePurchase({ productId, expiresAt, graceUntil, renews }: Purchase): string {
    if (graceUntil !== null && graceUntil > now && !renews) {
      return t('pro.status.paymentFailed', { date: dateOf(graceUntil) });
    }
    if (until === null && isSubscription(productId)) {
      return t(renews ? 'pro.status.renews' : 'pro.status.ends');
    }
    return describeEnd(expiresAt, renews);
  }

  function describe(): [title: string, detail: string] {
    const { purchase, account } = grounds;
    if (source === 'purchase' && purchase) {
      return [t(`pro.products.${purchase.productId}.held`), describePurchase(purchase)];
    }
    if (source === 'account' && account.purchase) {
      return [
        t('pro.status.account'),
        describeEnd(account.purchase.until, account.purchase.renews),
      ];
    }
    return [t('pro.status.referral'), describeEnd(until, false)];
  }

  const [title, detail] = describe();
  return <Row leading={<ProRing size={21} />} title={title} detail={detail} />;
}
