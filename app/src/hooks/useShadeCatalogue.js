import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { fetchDeckShadesIfModified, fetchFanDecks } from '../services/api/catalogue';
import { getRetryInterval } from '../services/queryClient';

const FAN_DECKS_KEY = ['fanDecks'];
const DECK_SHADES_KEY = ['deckShades'];

const CATALOGUE_OPTIONS = { staleTime: 5 * 60 * 1000, refetchInterval: getRetryInterval };

// The cache holds rows instead of objects, which halves the stored size: 1.6 MB for 20,000 shades.
function encodeShade({ id, code, name, hex, hasFormula }) {
  return [id, code, name, hex, hasFormula];
}

// Memoized outside React, so every caller receives the same arrays and shares their indexes.
const decodeShades = weakMapMemoize(({ fanDeckId, rows }) =>
  rows.map(([id, code, name, hex, hasFormula]) => ({ id, fanDeckId, code, name, hex, hasFormula })),
);
const mergeDecks = lruMemoize((...decks) => [].concat(...decks.map((deck) => decodeShades(deck))));
const mapShadesById = weakMapMemoize(
  (shades) => new Map(shades?.map((shade) => [shade.id, shade])),
);

function createDeckOptions(apiClient, fanDeckId) {
  return {
    ...CATALOGUE_OPTIONS,
    queryKey: [...DECK_SHADES_KEY, fanDeckId],
    async queryFn({ client, queryKey }) {
      const cachedDeck = client.getQueryData(queryKey);
      const response = await fetchDeckShadesIfModified(apiClient, fanDeckId, cachedDeck?.etag);
      if (response.isNotModified) return cachedDeck;
      return { fanDeckId, etag: response.etag, rows: response.data.map(encodeShade) };
    },
    // The ETag already preserves the identity of an unchanged deck, without a deep comparison.
    structuralSharing: false,
  };
}

export function useFanDecks() {
  const { apiClient } = useServices();
  return useQuery({
    ...CATALOGUE_OPTIONS,
    queryKey: FAN_DECKS_KEY,
    queryFn: () => fetchFanDecks(apiClient),
  });
}

/** Returns undefined until the decks have loaded, and for an unknown `fanDeckId`. */
export function useFanDeck(fanDeckId) {
  return useFanDecks().data?.find(({ id }) => id === fanDeckId);
}

export function useDeckShades(fanDeckId) {
  const { apiClient } = useServices();
  return useQuery({ ...createDeckOptions(apiClient, fanDeckId), select: decodeShades });
}

function useRemovedDeckEviction(fanDecks) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!fanDecks) return;
    queryClient.removeQueries({
      queryKey: DECK_SHADES_KEY,
      predicate: ({ queryKey: [, fanDeckId], state }) =>
        state.data !== undefined && !fanDecks.some(({ id }) => id === fanDeckId),
    });
  }, [queryClient, fanDecks]);
}

/**
 * Loads every fan deck, and returns their shades as one query. `data` holds the decks that have
 * loaded so far, and `isComplete` is true once that is all of them.
 */
export function useShadeCatalogue() {
  const { apiClient } = useServices();
  const fanDecksQuery = useFanDecks();
  const fanDecks = fanDecksQuery.data;
  const deckQueries = useQueries({
    queries: (fanDecks ?? []).map(({ id }) => createDeckOptions(apiClient, id)),
  });
  useRemovedDeckEviction(fanDecks);

  const queries = [fanDecksQuery, ...deckQueries];
  const loadedDecks = deckQueries.map((query) => query.data).filter(Boolean);
  const isComplete = loadedDecks.length === fanDecks?.length;
  const error = queries.find((query) => query.isError)?.error ?? null;

  async function refetchCatalogue() {
    const results = await Promise.all(queries.map((query) => query.refetch()));
    return results.find((result) => result.isError) ?? results[0];
  }

  return {
    data: isComplete || loadedDecks.length > 0 ? mergeDecks(...loadedDecks) : undefined,
    isComplete,
    isError: error !== null,
    error,
    refetch: refetchCatalogue,
  };
}

/** Returns a Map from id to shade, over the decks that have loaded. */
export function useShadeLookup() {
  return mapShadesById(useShadeCatalogue().data);
}
