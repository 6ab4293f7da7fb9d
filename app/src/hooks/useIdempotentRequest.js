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

/**
 * A mutation that places one order or redemption (`kind`), however often it is retried.
 * `sendRequest(key, variables)` sends it. The result is `{ data, isAlreadyPlaced }`, where
 * `isAlreadyPlaced` means that `data` comes from an earlier attempt with other variables.
 */
export function useIdempotentMutation({ kind, sendRequest, ...mutationOptions }) {
  const { deviceStorage } = useServices();
  const store = useStore();

  async function sendWithKey(variables) {
    const pendingKey = selectIdempotencyKey(store.getState(), kind);
    const key = pendingKey ?? randomUUID();
    store.dispatch(setIdempotencyKey({ kind, key }));
    // The key must survive the app being killed while the request is in flight.
    await deviceStorage.waitForWrites();
    try {
      const data = await sendRequest(key, variables);
      store.dispatch(clearIdempotencyKey(kind));
      return { data, isAlreadyPlaced: false };
    } catch (error) {
      if (error.code === 'idempotency_key_reused') {
        store.dispatch(clearIdempotencyKey(kind));
        return { data: error.data, isAlreadyPlaced: true };
      }
      // A rejected retry does not reveal the outcome of the earlier attempt, so it keeps the key.
      if (isRejection(error) && pendingKey === null) store.dispatch(clearIdempotencyKey(kind));
      throw error;
    }
  }

  return useMutation({ mutationKey: [kind], mutationFn: sendWithKey, ...mutationOptions });
}

/**
 * Looks up a key whose outcome is unknown: after the failure, and on every start, reconnection and
 * return to the foreground. It places nothing. `fetchPage({ idempotencyKey })` lists the matches. A
 * key without a match is kept, because its request may still be on its way. `affectedValue` is one
 * that a successful request changes, and each change of it repeats the lookup.
 */
export function useIdempotencyRecovery({ kind, affectedValue, fetchPage, onRecovered }) {
  const dispatch = useDispatch();
  const idempotencyKey = useSelector((state) => selectIdempotencyKey(state, kind));
  const isSending = useIsMutating({ mutationKey: [kind] }) > 0;

  const { data: page } = useQuery({
    queryKey: ['idempotencyLookup', idempotencyKey, affectedValue],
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
