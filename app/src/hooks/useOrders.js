import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { cancelOrder, fetchOrder, fetchOrders } from '../services/api/orders';
import { PAGED_QUERY_OPTIONS } from '../utils/paging';

const ALL_ORDERS_KEY = ['orders'];
const FILTERED_ORDERS_KEY = ['filteredOrders'];
const ORDER_KEY = ['order'];
const POLL_INTERVAL_MS = 15000;
const PREFETCHED_ORDER_COUNT = 10;

function getOrderKey(orderId) {
  return [...ORDER_KEY, orderId];
}

function createOrderQuery(apiClient, orderId) {
  return { queryKey: getOrderKey(orderId), queryFn: () => fetchOrder(apiClient, orderId) };
}

function invalidateOrderLists(queryClient) {
  queryClient.invalidateQueries({ queryKey: ALL_ORDERS_KEY });
  queryClient.invalidateQueries({ queryKey: FILTERED_ORDERS_KEY });
}

export function invalidateOrders(queryClient) {
  invalidateOrderLists(queryClient);
  queryClient.invalidateQueries({ queryKey: ORDER_KEY });
}

/** Caches an order that a write returned, so its screen opens without a request. */
export function storeOrder(queryClient, order) {
  queryClient.cancelQueries({ queryKey: getOrderKey(order.id) });
  queryClient.setQueryData(getOrderKey(order.id), order);
  invalidateOrderLists(queryClient);
}

export function useOrders({ status, search } = {}) {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: status || search ? [...FILTERED_ORDERS_KEY, { status, search }] : ALL_ORDERS_KEY,
    queryFn: ({ pageParam: cursor }) => fetchOrders(apiClient, { status, search, cursor }),
  });
}

/** Polls while its screen is in front, because a push can be dropped or turned off. */
export function useOrder(orderId) {
  const { apiClient } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    ...createOrderQuery(apiClient, orderId),
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
}

export function useCancelOrder() {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (orderId) => cancelOrder(apiClient, orderId),
    onSuccess: (order) => storeOrder(queryClient, order),
    onError: () => invalidateOrders(queryClient),
  });
}

/** Keeps the newest orders on the phone in full. An order is fetched again when its status changes. */
export function useRecentOrdersPrefetch() {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const { data: summaries } = useOrders();

  useEffect(() => {
    for (const { id, status } of summaries?.slice(0, PREFETCHED_ORDER_COUNT) ?? []) {
      if (queryClient.getQueryData(getOrderKey(id))?.status !== status) {
        queryClient.prefetchQuery({ ...createOrderQuery(apiClient, id), staleTime: 0 });
      }
    }
  }, [summaries, apiClient, queryClient]);
}
