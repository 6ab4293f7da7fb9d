import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useSendCartEdits } from '../../hooks/useCartSync';
import { selectHasSyncFailed } from '../../store/cartDraftSlice';
import CartBanner from './CartBanner';

/** Renders nothing unless the draft's edits failed to send. */
export default function SyncFailureBanner() {
  const hasSyncFailed = useSelector(selectHasSyncFailed);
  const isFocused = useIsFocused();
  const sendCartEdits = useSendCartEdits();
  if (!hasSyncFailed || !isFocused) return null;
  return (
    <CartBanner
      title="We couldn't update your cart"
      message="Your changes are kept on this phone."
      action={{ title: 'Try again', onPress: sendCartEdits }}
    />
  );
}
