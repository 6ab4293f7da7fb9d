import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import EmptyState from '../components/EmptyState';
import QueryContent from '../components/QueryContent';
import GiftSummary from '../components/rewards/GiftSummary';
import RedeemDialog from '../components/rewards/RedeemDialog';
import RedeemFooter from '../components/rewards/RedeemFooter';
import RedemptionQuantityCard from '../components/rewards/RedemptionQuantityCard';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import SkeletonCards from '../components/SkeletonCards';
import StackHeader from '../components/StackHeader';
import { useGiftOffer } from '../hooks/useRewards';

export default function GiftDetailScreen({ navigation, route }) {
  const offerQuery = useGiftOffer(route.params.giftId);
  const offer = offerQuery.data;
  const { control, handleSubmit } = useForm({ defaultValues: { quantity: 1 } });
  const { field } = useController({ control, name: 'quantity' });
  // The dialog keeps its own quantity, so a retry repeats the request whatever the limit is by then.
  const [dialogQuantity, setDialogQuantity] = useState(null);

  // A refetch can lower the limit below the chosen quantity.
  const quantity = offer && Math.min(field.value, offer.limit.maxQuantity);

  function openDialog() {
    Keyboard.dismiss();
    setDialogQuantity(quantity);
    // The server accepts only the current cost, so the dialog should show it.
    offerQuery.refetch();
  }

  return (
    <Screen
      header={<StackHeader title="Gift" />}
      offlineMessage="Connect to redeem this gift."
      footer={
        offer && (
          <RedeemFooter offer={offer} quantity={quantity} onRedeem={handleSubmit(openDialog)} />
        )
      }
    >
      <QueryContent
        query={offerQuery}
        subject="this gift"
        skeleton={<SkeletonCards count={1} pictureHeight={278} lineCount={5} />}
      >
        {() => (
          <ScrollContent refetch={offerQuery.refetch}>
            {offer ? (
              <>
                <GiftSummary gift={offer.gift} />
                <RedemptionQuantityCard
                  offer={offer}
                  quantity={quantity}
                  onQuantityChange={field.onChange}
                />
              </>
            ) : (
              <EmptyState
                icon="gift-outline"
                title="No longer available"
                message="This gift has been taken out of Rewards."
                actionTitle="See all gifts"
                onAction={() => navigation.popTo('Rewards')}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
      {offer && dialogQuantity !== null && (
        <RedeemDialog
          gift={offer.gift}
          quantity={dialogQuantity}
          onClose={() => setDialogQuantity(null)}
        />
      )}
    </Screen>
  );
}
