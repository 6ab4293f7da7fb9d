import { MAX_LINE_QUANTITY } from '../../constants/limits';
import { useToast } from '../../context/ToastContext';
import { useEditCart } from '../../hooks/useCart';
import { formatLineLabel, getLineKey } from '../../utils/cartLines';
import Stepper from '../Stepper';

const QUANTITY_LIMIT_MESSAGE = `Each line takes up to ${MAX_LINE_QUANTITY} packs.`;

/** Sets the quantity of a cart line. With a `min` of 0 it can also remove the line. */
export default function LineStepper({ line, min, isDisabled }) {
  const editCart = useEditCart();
  const showToast = useToast();
  return (
    <Stepper
      // A recycled row must not inherit the focus or the typed text of another line.
      key={getLineKey(line)}
      label={`Packs of ${formatLineLabel(line)}`}
      value={line.quantity}
      min={min}
      max={MAX_LINE_QUANTITY}
      isDisabled={isDisabled}
      onChange={(quantity) => editCart({ line, quantity })}
      onExceedMax={() => showToast(QUANTITY_LIMIT_MESSAGE, { tone: 'info' })}
    />
  );
}
