import type { Purchases } from '@crews/app/src/pro/purchases';
import { remembered } from '../remembered';
import { clock } from './clock';
import { createShop, NEW_SHOP } from './shop';

const shop = createShop(remembered('purchases', NEW_SHOP), clock);

export const purchaseControls = shop.controls;

export const purchases: Purchases = {
  ...shop.purchases,
  async manage() {
    await shop.purchases.manage();
    if (confirm('Stand-in store: cancel the renewal?')) purchaseControls.cancelRenewal();
  },
};
