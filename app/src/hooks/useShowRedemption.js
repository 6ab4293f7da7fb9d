import { useNavigation } from '@react-navigation/native';
import { useToast } from '../context/ToastContext';
import { formatGiftQuantity } from '../utils/rewards';

/** Returns the function that opens the history at a redemption and says that it was placed. */
export function useShowRedemption() {
  const navigation = useNavigation();
  const showToast = useToast();

  return function showRedemption(redemption, { isAlreadyPlaced }) {
    const params = { section: 'history', redemptionId: redemption.id };
    // Gift detail is closed, so that Back does not return to its confirmation.
    if (navigation.getState().routes.at(-1).name === 'GiftDetail') {
      navigation.popTo('Rewards', params);
    } else {
      navigation.navigate('Rewards', params);
    }
    const gifts = formatGiftQuantity(redemption);
    showToast(
      isAlreadyPlaced ? `Your earlier request for ${gifts} went through` : `Requested ${gifts}`,
    );
  };
}
