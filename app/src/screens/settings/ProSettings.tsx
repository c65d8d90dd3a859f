import { isSubscription } from '@crews/core/entitlement';
import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useHabits, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Section } from '../../ui/Card';
import { Row, Rows } from '../../ui/Row';
import { TaskRow } from '../../ui/TaskRow';
import { PendingNotice } from '../paywall/PendingNotice';
import { PlanRow } from '../paywall/PlanRow';
import { RestoreRow } from '../paywall/RestoreRow';
import { useEntitlement } from '../paywall/useEntitlement';
import { countLocked } from '../paywall/useGate';

export function ProSettings() {
  const navigation = useNavigation();
  const { purchases } = usePhone().ports;
  const { t } = useWords();
  const attempt = useAttempt();
  const locked = countLocked(useHabits(), useToday());
  const { entitlement, grounds, now, paid, dateOf } = useEntitlement();
  const { referralUntil, grantsLeft } = grounds.account;

  const referral = [];
  // While they are the plan, its own row tells their end.
  if (referralUntil !== null && referralUntil > now && entitlement.source !== 'referral') {
    referral.push(t('pro.referral.until', { date: dateOf(referralUntil) }));
  }
  if (grantsLeft === 0) referral.push(t('pro.referral.noneLeft'));
  else if (grantsLeft !== null) referral.push(t('pro.referral.left', { count: grantsLeft }));

  return (
    <Section title={t('pro.plan')}>
      <PendingNotice />
      <Rows>
        <PlanRow />
        {locked > 0 && (
          <Row
            icon={Lock}
            title={t('pro.lapse.locked', { count: locked })}
            detail={t('pro.lapse.wayOut')}
            onPress={() => navigation.navigate('Paywall', { reason: 'locked' })}
          />
        )}
        {!paid && (
          <Row
            icon={Sparkles}
            title={entitlement.plan === 'pro' ? t('pro.seePlans') : t('pro.see')}
            onPress={() => navigation.navigate('Paywall', {})}
          />
        )}
        {referral.length > 0 && (
          <Row icon={Gift} title={t('pro.referral.title')} detail={referral.join('\n')} />
        )}
        {grounds.purchase && isSubscription(grounds.purchase.productId) && (
          <TaskRow
            icon={CreditCard}
            title={t('pro.manage')}
            detail={t('pro.manageDetail')}
            task={() => attempt(() => purchases.manage(), t('pro.setbacks.unreachable'))}
          />
        )}
        <RestoreRow />
      </Rows>
    </Section>
  );
}
