import { CART_KEY, storeCart } from './cartCache';
import { createQueryClient } from './queryClient';

describe('storeCart', () => {
  test('keeps a later version that is already cached', async () => {
    const queryClient = createQueryClient();
    await storeCart(queryClient, { version: 8 });

    await storeCart(queryClient, { version: 7 });

    expect(queryClient.getQueryData(CART_KEY)).toEqual({ version: 8 });
  });

  test('discards the response of a refetch that started earlier', async () => {
    const queryClient = createQueryClient();
    let resolveResponse;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    const refetch = queryClient.prefetchQuery({ queryKey: CART_KEY, queryFn: () => response });

    await storeCart(queryClient, { version: 8 });
    resolveResponse({ version: 7 });
    await refetch;

    expect(queryClient.getQueryData(CART_KEY)).toEqual({ version: 8 });
  });
});
