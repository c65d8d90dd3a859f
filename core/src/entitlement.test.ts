import { expect, test } from 'vitest';
import { decidingPurchase } from './entitlement';

const bought = (productId, purchasedAt, refundedAt = null) => ({
  productId,
  purchasedAt,
  refundedAt,
});

test.each([
  ['a lifetime over a later renewal', bought('pro_lifetime', 1), bought('pro_monthly', 2)],
  [
    'a subscription over a refunded lifetime',
    bought('pro_yearly', 1),
    bought('pro_lifetime', 2, 3),
  ],
  [
    'a refunded renewal over the month before',
    bought('pro_monthly', 2, 3),
    bought('pro_monthly', 1),
  ],
  ['a new plan over the one it replaced', bought('pro_yearly', 2), bought('pro_monthly', 1)],
])('a purchase history is decided by %s', (_, deciding, other) => {
  expect(decidingPurchase([deciding, other])).toBe(deciding);
  expect(decidingPurchase([other, deciding])).toBe(deciding);
});
