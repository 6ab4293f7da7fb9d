import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { fetchRedemptions } from '../services/api/rewards';
import { invalidateAccount, useAccount } from './useAccount';
import { useIdempotencyRecovery } from './useIdempotentRequest';
import { invalidateRewards } from './useRewards';
import { useShowRedemption } from './useShowRedemption';

/** Shows a redemption that was placed although its response never arrived. */
export function useRedemptionRecovery() {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const showRedemption = useShowRedemption();
  const pointsBalance = useAccount().data?.pointsBalance;

  useIdempotencyRecovery({
    kind: 'redemption',
    affectedValue: pointsBalance,
    fetchPage: (filter) => fetchRedemptions(apiClient, filter),
    onRecovered(redemption) {
      invalidateRewards(queryClient);
      invalidateAccount(queryClient);
      showRedemption(redemption, { isAlreadyPlaced: true });
    },
  });
}
