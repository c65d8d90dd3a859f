import { FREE_HABITS } from '@crews/core';
import type { Product } from '@crews/core/entitlement';
import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAN } from '../../commands/plan';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useHabits, useSlot, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { StackHeader } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Rows } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textSize';
import { useTheme } from '../../ui/theme';
import { ThemeSwatches } from '../themes/ThemeSwatches';
import { MakeRoomSheet } from './MakeRoomSheet';
import { OfferChoice, OffersLoading } from './OfferChoice';
import { PendingNotice } from './PendingNotice';
import { PlanRow } from './PlanRow';
import { featureFor, FEATURES, ProFeatures } from './ProFeatures';
import { ProRing } from './ProRing';
import { RestoreRow } from './RestoreRow';
import { SmallPrint } from './SmallPrint';
import { useEntitlement } from './useEntitlement';
import { allows, type PaywallReason } from './useGate';
import { useOffers } from './useOffers';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { reason } = route.params;
  const { pro } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const large = useLargeText();
  const { paid } = useEntitlement();
  const { offers, retry } = useOffers();
  const [choice, setChoice] = useState<Product>('pro_yearly');
  const [buying, setBuying] = useState(false);
  const [makingRoom, setMakingRoom] = useState(false);
  const chosen = offers?.find(({ productId }) => productId === choice) ?? offers?.[0];

  const [plan, habits, today] = [useSlot(PLAN), useHabits(), useToday()];
  const allowed = reason !== undefined && allows(reason, plan, habits, today);
  // Only a change closes it: someone whom the server refused may arrive with Pro on the phone.
  const [atFirst] = useState({ allowed, paid });
  const done = (allowed && !atFirst.allowed) || (paid && !atFirst.paid);
  const focused = useIsFocused();
  useEffect(() => {
    if (done && focused) navigation.goBack();
  }, [done, focused, navigation]);

  async function buy(productId: Product) {
    setBuying(true);
    await attempt(() => pro.buy(productId));
    setBuying(false);
  }

  const canArchive = reason === 'habits' || reason === 'locked';
  const footer = !paid && (chosen || canArchive) && (
    <View>
      {chosen && (
        <Button
          label={t(`pro.products.${chosen.productId}.buy`, { price: chosen.price })}
          busy={buying}
          onPress={() => buy(chosen.productId)}
        />
      )}
      {canArchive && (
        <View style={styles.archive}>
          <Button
            small={large}
            tone="plain"
            label={t('pro.archiveInstead')}
            onPress={() => setMakingRoom(true)}
          />
        </View>
      )}
    </View>
  );

  function plans() {
    if (paid)
      return (
        <Rows>
          <PlanRow />
        </Rows>
      );
    if (!offers) return <OffersLoading />;
    if (chosen) return <OfferChoice offers={offers} chosen={chosen} onChoose={setChoice} />;
    return (
      <Notice icon={CloudOff} text={t('pro.noPrices')}>
        <Button small label={t('common.retry')} onPress={retry} />
      </Notice>
    );
  }

  return (
    <Screen header={<StackHeader closes title={t('pro.name')} />} footer={footer}>
      <Pitch reason={reason} />
      <PendingNotice />
      {plans()}
      <ThemeSwatches />
      <ProFeatures />
      <Rows>
        <RestoreRow />
      </Rows>
      <SmallPrint />
      {makingRoom && !allowed && (
        <MakeRoomSheet
          keep={reason === 'habits' ? FREE_HABITS - 1 : FREE_HABITS}
          onClose={() => setMakingRoom(false)}
        />
      )}
    </Screen>
  );
}

/** Why the Paywall opened. */
function Pitch({ reason }: { reason?: PaywallReason }) {
  const { t } = useWords();
  const { colors } = useTheme();
  const Icon = reason ? FEATURES[featureFor(reason)].Icon : Sparkles;
  const words = `pro.reasons.${reason ?? 'none'}` as const;
  return (
    <View style={styles.pitch}>
      <ProRing size={116}>
        <Icon size={32} color={colors.ink} />
      </ProRing>
      <Text
        role="heading"
        variant="title"
        centered

        style={styles.title}
      >
        {t(`${words}.title`)}
      </Text>
      <Text color="muted" centered>
        {t(`${words}.body`, { limit: FREE_HABITS })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: 4, paddingHorizontal: 8, paddingBottom: 8 },
  title: { marginTop: 10, fontSize: 28, lineHeight: 34 },
  archive: { marginBottom: -12 },
});
