import { useSelector } from 'react-redux';
import { useCart } from '../../hooks/useCart';
import { selectHasSyncFailed } from '../../store/cartDraftSlice';
import { countUnavailableLines } from '../../utils/cartLines';
import CheckoutBanner from './CheckoutBanner';
import SyncFailureBanner from './SyncFailureBanner';
import UnavailableLinesBanner from './UnavailableLinesBanner';

/** The one banner that the user must deal with first. A small phone has no room for two. */
export default function CartNotice({ checkout }) {
  const hasSyncFailed = useSelector(selectHasSyncFailed);
  const unavailableLineCount = useCart(countUnavailableLines);

  if (hasSyncFailed) return <SyncFailureBanner />;
  if (unavailableLineCount > 0) return <UnavailableLinesBanner />;
  return checkout.reviewedCart ? <CheckoutBanner checkout={checkout} /> : null;
}
