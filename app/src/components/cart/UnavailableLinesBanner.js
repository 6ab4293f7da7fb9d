import { useCart, useEditCart } from '../../hooks/useCart';
import { useFormatters } from '../../hooks/useFormatters';
import { formatLineLabel } from '../../utils/cartLines';
import CartBanner from './CartBanner';

export default function UnavailableLinesBanner() {
  const editCart = useEditCart();
  const { formatCount } = useFormatters();
  const lines = useCart().items.filter((line) => !line.isAvailable);
  const isSingle = lines.length === 1;
  const subject = isSingle ? formatLineLabel(lines[0]) : formatCount(lines.length, 'item');
  const actionTitle = isSingle ? 'Remove it' : 'Remove them';

  function removeLines() {
    for (const line of lines) editCart({ line, quantity: 0 });
  }

  return (
    <CartBanner
      title="This order can't be placed yet"
      message={`We no longer supply ${subject}.`}
      action={{ title: actionTitle, onPress: removeLines }}
    />
  );
}
