import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRedeemGift } from '../../hooks/useRewards';
import { useShowRedemption } from '../../hooks/useShowRedemption';
import { getErrorMessage, isRejection } from '../../utils/errors';
import { formatGiftQuantity } from '../../utils/rewards';
import ConfirmDialog from '../ConfirmDialog';
import OfflineBanner from '../OfflineBanner';

/** A refusal closes the dialog. After any other failure it stays open and offers a retry. */
export default function RedeemDialog({ gift, quantity, onClose }) {
  const { formatCount } = useFormatters();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const showRedemption = useShowRedemption();
  const redeemMutation = useRedeemGift();
  const expectedPoints = gift.pointsCost * quantity;

  async function handleConfirm() {
    try {
      const { data, isAlreadyPlaced } = await redeemMutation.mutateAsync({
        giftId: gift.id,
        quantity,
        expectedPoints,
      });
      showRedemption(data, { isAlreadyPlaced });
    } catch (error) {
      if (!isRejection(error)) return;
      showToast(getErrorMessage(error), { tone: 'error' });
    }
    onClose();
  }

  return (
    <ConfirmDialog
      title={`Redeem ${formatCount(expectedPoints, 'point')}?`}
      message={`You're asking for ${formatGiftQuantity({ quantity, giftName: gift.name })}. The points leave your balance now, and come back if we can't send the gift.`}
      confirmTitle={redeemMutation.isError ? 'Try again' : 'Yes, redeem'}
      cancelTitle="Not now"
      isLoading={redeemMutation.isPending}
      isConfirmDisabled={isOffline}
      error={isOffline ? null : redeemMutation.error}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <OfflineBanner message="Connect to redeem this gift." />
    </ConfirmDialog>
  );
}
