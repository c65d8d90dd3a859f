import { useWatched } from '@crews/app/src/hooks/useWatched';
import { isSubscription, PRODUCTS } from '@crews/core/entitlement';
import { purchaseControls as shop } from '../standIns/purchases';
import { SHEET_ANSWERS, type ShopState } from '../standIns/shop';

function describeSale(sale: ShopState['sale']): string {
  if (!sale) return 'Nothing bought';
  if (sale.pending) return `${sale.productId}, waiting for approval`;
  if (sale.refundedAt !== null) return `${sale.productId}, refunded`;
  const end = sale.graceUntil ?? sale.expiresAt;
  const until = end === null ? '' : ` until ${new Date(end).toISOString().slice(0, 10)}`;
  return `${sale.productId}${until}, ${sale.finished ? 'delivered' : 'not delivered'}`;
}

function whileClosed(change: () => void) {
  change();
  location.reload();
}

export function PurchaseSection() {
  const { platform, reachable, answer, sale } = useWatched(shop.state);
  const paid = sale !== null && !sale.pending && sale.refundedAt === null;
  const subscribed = paid && isSubscription(sale.productId);
  return (
    <fieldset>
      <legend>Purchases</legend>
      <p>{describeSale(sale)}</p>
      <label>
        The payment sheet ends
        <select
          value={answer}
          onChange={({ target }) => shop.set({ answer: SHEET_ANSWERS[target.selectedIndex] })}
        >
          {SHEET_ANSWERS.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      {PRODUCTS.map((productId) => (
        <button key={productId} onClick={() => shop.buy(productId)}>
          Buy {productId}
        </button>
      ))}
      <button onClick={() => whileClosed(() => shop.buyUnheard(sale?.productId ?? 'pro_monthly'))}>
        Complete while closed
      </button>
      <button disabled={!sale?.pending} onClick={shop.approve}>
        Approve
      </button>
      <button disabled={!subscribed} onClick={shop.cancelRenewal}>
        Cancel renewal
      </button>
      <button disabled={!subscribed} onClick={shop.enterGrace}>
        Grace period
      </button>
      <button disabled={!subscribed} onClick={shop.expire}>
        Expire
      </button>
      <button disabled={!paid} onClick={shop.refund}>
        Refund
      </button>
      <label>
        <input
          type="checkbox"
          checked={!reachable}
          onChange={() => shop.set({ reachable: !reachable })}
        />
        Store unreachable
      </label>
      <label>
        <input
          type="checkbox"
          checked={platform === 'android'}
          onChange={({ target }) =>
            whileClosed(() => shop.set({ platform: target.checked ? 'android' : 'ios' }))
          }
        />
        Google Play (tells of an end only when asked)
      </label>
    </fieldset>
  );
}
