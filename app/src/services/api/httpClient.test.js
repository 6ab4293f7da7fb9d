import { once } from 'node:events';
import { createServer } from 'node:http';
import { isRejection } from '../../utils/errors';
import { createHttpClient } from './httpClient';

async function requestHtmlPage(status) {
  const proxy = createServer((req, res) => res.writeHead(status).end('<h1>Wi-Fi login</h1>'));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const httpClient = createHttpClient(`http://127.0.0.1:${proxy.address().port}`);
  const [result] = await Promise.allSettled([
    httpClient.sendRequest({ method: 'POST', url: '/orders' }),
  ]);
  proxy.close();
  return result;
}

test.each([200, 403, 502])(
  "treats a proxy's HTML page with status %i as a failure of unknown outcome",
  async (status) => {
    const result = await requestHtmlPage(status);

    expect(result.status).toBe('rejected');
    expect(isRejection(result.reason)).toBe(false);
  },
);
