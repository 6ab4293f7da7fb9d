import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import {
  findRequests,
  pressButton,
  pullToRefresh,
  readStoredText,
  server,
} from '../../test/appHarness';
import { addServerLine, renderCart } from '../../test/cartHarness';

const writeEntries = AsyncStorage.multiSet.getMockImplementation();

/** Leaves storage writes pending until the returned function is called. */
function holdStorageWrites() {
  let releaseWrites;
  const released = new Promise((resolve) => (releaseWrites = resolve));
  AsyncStorage.multiSet.mockImplementation((entries) => released.then(() => writeEntries(entries)));
  return releaseWrites;
}

function listSentKeys() {
  return findRequests('POST /orders').map(({ headers }) => headers['idempotency-key']);
}

beforeEach(async () => {
  addServerLine('Wall Primer', 2);
  await renderCart();
});

afterEach(() => AsyncStorage.multiSet.mockImplementation(writeEntries));

describe('an idempotency key', () => {
  test('is in storage before its request is sent', async () => {
    server.faults.holdNext('POST /orders');
    const releaseWrites = holdStorageWrites();
    await pressButton('Place order');
    // A full round trip, during which an order that did not wait would reach the server.
    await pullToRefresh();
    expect(listSentKeys()).toEqual([]);

    releaseWrites();

    await waitFor(() => expect(listSentKeys()).toHaveLength(1));
    expect(await readStoredText()).toContain(listSentKeys()[0]);
  });

  test('does not block the order when the disk is full', async () => {
    AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));

    await pressButton('Place order');

    expect(await screen.findByText('Order placed')).toBeOnTheScreen();
  });

  test('outlives a rejected retry, because the first outcome is still unknown', async () => {
    server.faults.failNext('POST /orders', 503);
    server.faults.failNext('POST /orders', 429);
    await pressButton('Place order');
    await pressButton('Try again');
    await screen.findByText('Order not placed');

    await pressButton('Place order');

    await screen.findByText('Order placed');
    const [firstKey] = listSentKeys();
    expect(listSentKeys()).toEqual([firstKey, firstKey, firstKey]);
  });
});
