import { useCart } from '../../hooks/useCart';
import { useFormatters } from '../../hooks/useFormatters';
import { areLinesEqual, hasPriceChange } from '../../utils/cartLines';
import { getErrorMessage, isRejection } from '../../utils/errors';
import CartBanner from './CartBanner';

/** Says why the last tap on "Place order" placed nothing. `checkout` comes from `useCheckout`. */
export default function CheckoutBanner({ checkout }) {
  const { error, reviewedCart, canSubmit, submitOrder } = checkout;
  const { formatCurrency } = useFormatters();
  const lines = useCart((cart) => cart.items);

  // A comparison, not the error's code: after a lost response, new prices arrive with the cart.
  if (hasPriceChange(lines, reviewedCart.items)) {
    const previousTotal = reviewedCart.total
      ? `The total was ${formatCurrency(reviewedCart.total)}. `
      : '';
    const message = `${previousTotal}Check the new total, then tap Place order again.`;
    return (
      <CartBanner tone="accent" icon="pricetag-outline" title="Prices updated" message={message} />
    );
  }
  if (error?.code === 'cart_changed') {
    const message =
      lines.length > 0
        ? 'Check the items and the total, then tap Place order again.'
        : 'It may have been ordered already. Check My Orders.';
    return (
      <CartBanner
        tone="accent"
        icon="sync-outline"
        title="Your cart has changed"
        message={message}
      />
    );
  }
  if (!error || !areLinesEqual(lines, reviewedCart.items)) return null;
  if (isRejection(error)) {
    return <CartBanner title="Order not placed" message={getErrorMessage(error)} />;
  }
  return (
    <CartBanner
      title="We couldn't finish your order"
      message="Your cart is saved and won't be ordered twice."
      action={{ title: 'Try again', isDisabled: !canSubmit, onPress: submitOrder }}
    />
  );
}
