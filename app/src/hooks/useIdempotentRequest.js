import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import {
  clearIdempotencyKey,
  selectIdempotencyKey,
  setIdempotencyKey,
} from '../store/idempotencyKeysSlice';
import { isRejection } from '../utils/errors';

const LOOKUP_KEY = ['idempotencyLookup'];

export function invalidateIdempotencyLookups(queryClient) {
  return queryClient.invalidateQueries({ queryKey: LOOKUP_KEY });
}

/**
 * A mutation that places one order or redemption (`kind`), however often it is retried.
 * `sendRequest(key, variables)` sends it. The result is `{ data, isAlreadyPlaced }`, where
 * `isAlreadyPlaced` means that `data` comes from an earlier attempt with other variables.
 */
export function useIdempotentMutation({ kind, sendRequest, ...mutationOptions }) {
  const { deviceStorage } = useServices();
  const store = useStore();

  async function sendWithKey(variables) {
    const key = selectIdempotencyKey(store.getState(), kind) ?? randomUUID();
    store.dispatch(setIdempotencyKey({ kind, key }));
    // The key must survive the app being killed while the request is in flight.
    await deviceStorage.waitForWrites();
    try {
      const data = await sendRequest(key, variables);
      store.dispatch(clearIdempotencyKey(kind));
      return { data, isAlreadyPlaced: false };
    } catch (error) {
      if (isRejection(error)) store.dispatch(clearIdempotencyKey(kind));
      if (error.code === 'idempotency_key_reused')
        return { data: error.data, isAlreadyPlaced: true };
      throw error;
    }
  }

  return useMutation({ mutationKey: [kind], mutationFn: sendWithKey, ...mutationOptions });
}

/**
 * Looks up a key whose outcome is unknown: after the failure, and on every start, reconnection and
 * return to the foreground. It places nothing. `fetchPage({ idempotencyKey })` lists the matches. A
 * key without a match is kept, because its request may still be on its way.
 */
export function useIdempotencyRecovery({ kind, fetchPage, onRecovered }) {
  const dispatch = useDispatch();
  const idempotencyKey = useSelector((state) => selectIdempotencyKey(state, kind));
  const isSending = useIsMutating({ mutationKey: [kind] }) > 0;

  const { data: page } = useQuery({
    queryKey: [...LOOKUP_KEY, idempotencyKey],
    queryFn: () => fetchPage({ idempotencyKey }),
    enabled: idempotencyKey !== null && !isSending,
    staleTime: 0,
  });
  const recoveredItem = isSending ? undefined : page?.items[0];

  const handleRecovered = useEffectEvent((item) => {
    dispatch(clearIdempotencyKey(kind));
    onRecovered(item);
  });
  useEffect(() => {
    if (recoveredItem) handleRecovered(recoveredItem);
  }, [recoveredItem]);
}
