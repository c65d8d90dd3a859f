import { PRODUCTS, type Product } from '@crews/core/entitlement';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import type { Offer } from '../../pro/purchases';
import { Card } from '../../ui/Card';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textSize';
import { RADIUS, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const HEIGHT = 66;
const SPACE = 8;

/** In whole percent, rounded down so that it never promises more than it gives. */
function yearlySaving(offers: Offer[]): number {
  const amountOf = (id: Product) => offers.find(({ productId }) => productId === id)?.amount;
  const [month, year] = [amountOf('pro_monthly'), amountOf('pro_yearly')];
  return month && year ? Math.floor(100 * (1 - year / (12 * month))) : 0;
}

interface Props {
  offers: Offer[];
  chosen: Offer;
  onChoose: (productId: Product) => void;
}

export function OfferChoice({ offers, chosen, onChoose }: Props) {
  const { t } = useWords();
  const { colors } = useTheme();
  const flexBasis = 160 * useTextScale();
  const percent = yearlySaving(offers);
  return (
    <View role="radiogroup" aria-label={t('pro.plans')} style={styles.offers}>
      {offers.map(({ productId, price }) => {
        const checked = productId === chosen.productId;
        const words = `pro.products.${productId}` as const;
        const saves = productId === 'pro_yearly' && percent > 0;
        const detail = saves ? t('pro.saving', { percent }) : t(`${words}.detail`);
        return (
          <Touchable
            key={productId}
            role="radio"
            aria-checked={checked}
            label={t(`${words}.spoken`, { price })}
            accessibilityHint={detail}
            onPress={() => onChoose(productId)}
            style={[
              styles.offer,
              { backgroundColor: colors.card, borderColor: checked ? colors.ink : colors.card },
            ]}
          >
            <View style={[styles.choice, { flexBasis }]}>
              <StatusGlyph
                status={checked ? 'full' : 'unmarked'}
                color={checked ? colors.ink : colors.muted}
                size={24}
              />
              <View style={styles.words}>
                <Text variant="heading">{t(`${words}.name`)}</Text>
                <Text variant={saves ? 'emphasis' : 'detail'} color={saves ? 'warning' : 'muted'}>
                  {detail}
                </Text>
              </View>
            </View>
            <View style={styles.price}>
              <Text variant="figure">{price}</Text>
              <Text variant="caption" color="muted">
                {t(`${words}.period`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
      <Text variant="detail" color="muted" centered>
        {t(`pro.products.${chosen.productId}.terms`, { price: chosen.price })}
      </Text>
    </View>
  );
}

/** As tall as the offers, so that little moves when they arrive. */
export function OffersLoading() {
  const { t } = useWords();
  const { colors } = useTheme();
  return (
    <Card style={styles.loading}>
      <ActivityIndicator aria-hidden color={colors.muted} />
      <Text variant="detail" color="muted" centered>
        {t('pro.loadingPrices')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  offers: { gap: SPACE },
  offer: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  choice: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
  price: { maxWidth: '100%', alignItems: 'flex-end', justifyContent: 'center' },
  loading: { minHeight: PRODUCTS.length * (HEIGHT + SPACE), justifyContent: 'center' },
});
