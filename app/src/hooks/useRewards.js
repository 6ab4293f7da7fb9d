import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import {
  fetchGifts,
  fetchPointTransactions,
  fetchRedemptions,
  redeemGift,
} from '../services/api/rewards';
import { PAGED_QUERY_OPTIONS } from '../utils/paging';
import { getRedemptionLimit } from '../utils/rewards';
import { invalidateAccount, useAccount } from './useAccount';
import { useIdempotentMutation } from './useIdempotentRequest';
import { useRefetchWithAccount } from './useRefetchWithAccount';

const GIFTS_KEY = ['gifts'];
const REDEMPTIONS_KEY = ['redemptions'];
const POINT_TRANSACTIONS_KEY = ['pointTransactions'];
const POLL_INTERVAL_MS = 10000;

export function invalidateRewards(queryClient) {
  for (const queryKey of [GIFTS_KEY, REDEMPTIONS_KEY, POINT_TRANSACTIONS_KEY]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

export function useGifts() {
  const { apiClient } = useServices();
  return useQuery({ queryKey: GIFTS_KEY, queryFn: () => fetchGifts(apiClient) });
}

function createGiftOffer(gift, pointsBalance) {
  return gift ? { gift, pointsBalance, limit: getRedemptionLimit(gift, pointsBalance) } : null;
}

/** A query of `{ gift, pointsBalance, limit }`. The data is null if the gift does not exist. */
export function useGiftOffer(giftId) {
  const giftsQuery = useGifts();
  const accountQuery = useAccount();
  const refetch = useRefetchWithAccount(giftsQuery);
  const gift = giftsQuery.data?.find(({ id }) => id === giftId);
  const isLoaded = giftsQuery.data !== undefined && accountQuery.data !== undefined;
  const error = giftsQuery.error ?? accountQuery.error;
  return {
    data: isLoaded ? createGiftOffer(gift, accountQuery.data.pointsBalance) : undefined,
    error,
    isError: error !== null,
    refetch,
  };
}

/** Polls with the balance while its screen is in front, because no push announces a rejection. */
export function useRedemptions() {
  const { apiClient } = useServices();
  const refetchInterval = useIsFocused() && POLL_INTERVAL_MS;
  useAccount({ refetchInterval });
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: REDEMPTIONS_KEY,
    queryFn: ({ pageParam: cursor }) => fetchRedemptions(apiClient, { cursor }),
    refetchInterval,
  });
}

export function usePointTransactions() {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: POINT_TRANSACTIONS_KEY,
    queryFn: ({ pageParam: cursor }) => fetchPointTransactions(apiClient, { cursor }),
  });
}

/** Its variables are `{ giftId, quantity }`. */
export function useRedeemGift() {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    kind: 'redemption',
    sendRequest: (idempotencyKey, variables) => redeemGift(apiClient, idempotencyKey, variables),
    // A rejection also means that the balance or the stock on the phone is out of date.
    onSettled() {
      invalidateRewards(queryClient);
      invalidateAccount(queryClient);
    },
  });
}
