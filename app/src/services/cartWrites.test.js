import { findRequests, server } from '../../test/appHarness';
import { addServerLine, getServerQuantities } from '../../test/cartHarness';
import { getProduct } from '../../test/mockCatalogue';
import { getErrorMessage } from '../utils/errors';
import { createApiClient } from './api/apiClient';
import { requestTokens } from './api/auth';
import { createHttpClient } from './api/httpClient';
import { loadCart } from './cartCache';
import { addItemsToCart } from './cartWrites';
import { createQueryClient } from './queryClient';

async function createServices() {
  const httpClient = createHttpClient(server.url);
  const apiClient = createApiClient({ httpClient });
  apiClient.openSession(await requestTokens(httpClient, server.data.accounts[0]));
  const services = { apiClient, queryClient: createQueryClient() };
  await loadCart(services);
  return services;
}

function addWallPrimer(services, quantity) {
  const packSizeId = getProduct('Wall Primer').packSizes[0].id;
  return addItemsToCart(services, [{ packSizeId, shadeId: null, quantity }]);
}

describe('addItemsToCart', () => {
  test('adds to the quantity that another phone has set', async () => {
    const services = await createServices();
    addServerLine('Wall Primer', 5);

    await addWallPrimer(services, 2);

    expect(getServerQuantities()).toEqual({ 'Wall Primer': 7 });
  });

  test('succeeds without resending when only the response is lost', async () => {
    const services = await createServices();
    server.faults.dropNextResponse('PUT /cart');

    await addWallPrimer(services, 2);

    expect(findRequests('PUT /cart')).toHaveLength(1);
    expect(getServerQuantities()).toEqual({ 'Wall Primer': 2 });
  });

  test('fails without resending when the items did not arrive', async () => {
    const services = await createServices();
    server.faults.failNext('PUT /cart', 500);

    await expect(addWallPrimer(services, 2)).rejects.toMatchObject({ status: 500 });

    expect(findRequests('PUT /cart')).toHaveLength(1);
  });

  test('asks the user to check the cart when the outcome cannot be read', async () => {
    const services = await createServices();
    server.faults.dropNextResponse('PUT /cart');
    server.faults.failNext('GET /cart');

    const message = await addWallPrimer(services, 2).catch(getErrorMessage);

    expect(message).toBe("We couldn't confirm that. Check your cart before you add it again.");
  });

  test('is refused when the merged quantity exceeds 999', async () => {
    addServerLine('Wall Primer', 998);
    const services = await createServices();

    await expect(addWallPrimer(services, 2)).rejects.toMatchObject({ code: 'quantity_limit' });
  });
});
