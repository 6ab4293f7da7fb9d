import { startMockServer } from '../../../../dev/mock-server';
import { createApiClient } from './apiClient';
import { requestTokens } from './auth';
import { createHttpClient } from './httpClient';

let server;

beforeEach(async () => {
  server = await startMockServer();
});

afterEach(() => server.close());

async function createSignedInClient() {
  const httpClient = createHttpClient(server.url);
  const callbacks = { onTokensRefreshed: jest.fn(), onSessionRejected: jest.fn() };
  const apiClient = createApiClient({ httpClient, ...callbacks });
  apiClient.openSession(await requestTokens(httpClient, server.data.accounts[0]));
  return { apiClient, httpClient, ...callbacks };
}

async function createExpiredClient() {
  const client = await createSignedInClient();
  server.faults.expireAccessTokens();
  return client;
}

function countRefreshRequests() {
  return server.requests.filter((request) => request.path === '/auth/refresh').length;
}

describe('apiClient with an expired access token', () => {
  test('shares one refresh between concurrent requests', async () => {
    const { apiClient } = await createExpiredClient();

    await Promise.all(['/me', '/cart', '/gifts'].map((url) => apiClient.get(url)));

    expect(countRefreshRequests()).toBe(1);
  });

  test('reports the new tokens for storage', async () => {
    const { apiClient, onTokensRefreshed } = await createExpiredClient();

    await apiClient.get('/me');

    expect(onTokensRefreshed).toHaveBeenCalledWith(apiClient.closeSession());
  });

  test('ends the session when the refresh is rejected', async () => {
    const { apiClient, onSessionRejected } = await createExpiredClient();
    server.faults.failNext('POST /auth/refresh', 401);

    await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(onSessionRejected).toHaveBeenCalledWith('expired');
  });

  test('keeps the session when the refresh fails with a 5xx', async () => {
    const { apiClient, onSessionRejected } = await createExpiredClient();
    server.faults.failNext('POST /auth/refresh', 503);

    await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 503 });

    expect(onSessionRejected).not.toHaveBeenCalled();
  });

  test('recovers from a lost refresh response on the next request', async () => {
    const { apiClient } = await createExpiredClient();
    server.faults.dropNextResponse('POST /auth/refresh');
    await expect(apiClient.get('/me')).rejects.toThrow('received no response');

    const account = await apiClient.get('/me');

    expect(account.firmName).toBe('Lakeview Paints');
  });

  test('refreshes only once for one request', async () => {
    const { apiClient } = await createExpiredClient();
    server.faults.failNext('GET /me', 401);
    server.faults.failNext('GET /me', 401);

    await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(countRefreshRequests()).toBe(1);
  });

  test("never resends an ended session's request as the next account", async () => {
    const { apiClient, httpClient } = await createExpiredClient();
    const nextTokens = await requestTokens(httpClient, server.data.accounts[1]);

    const request = apiClient.patch('/me', { firmName: 'Lakeview Colours' });
    apiClient.closeSession();
    apiClient.openSession(nextTokens);

    await expect(request).rejects.toThrow('received no response');
  });
});

test('a repeated deletion succeeds', async () => {
  const { apiClient } = await createSignedInClient();
  const url = `/addresses/${server.data.addresses[0].id}`;
  await apiClient.delete(url);

  await expect(apiClient.delete(url)).resolves.toBeUndefined();
});
