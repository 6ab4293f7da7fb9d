import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { describeRedemptionLimit } from '../../utils/rewards';
import AmountRow from '../AmountRow';
import Banner from '../Banner';
import Button from '../Button';

/** The total, or the reason why the gift cannot be redeemed, above the Redeem button. */
export default function RedeemFooter({ offer, quantity, onRedeem }) {
  const { formatCount } = useFormatters();
  const isOffline = useIsOffline();
  const { gift, pointsBalance, limit } = offer;
  const isRedeemable = limit.maxQuantity > 0;

  return (
    <>
      {isRedeemable ? (
        <AmountRow
          variant="total"
          title="Total"
          value={formatCount(gift.pointsCost * quantity, 'point')}
        />
      ) : (
        <Banner
          tone="accent"
          icon="information-circle-outline"
          title={describeRedemptionLimit(limit)}
          message={
            limit.limitedBy === 'stock'
              ? 'Please check back later.'
              : `You need ${formatCount(gift.pointsCost - pointsBalance, 'more point')}.`
          }
        />
      )}
      <Button title="Redeem" isDisabled={!isRedeemable || isOffline} onPress={onRedeem} />
    </>
  );
}
