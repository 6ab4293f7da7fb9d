import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createOrder } from '../../../dev/mock-server/fixtures';
import {
  pressButton,
  pullToRefresh,
  renderScreen,
  server,
  waitUntilIdle,
} from '../../test/appHarness';

function getListProps() {
  return screen.UNSAFE_getAllByType(FlashList).at(-1).props;
}

function scrollToEnd() {
  return act(async () => getListProps().onEndReached());
}

function waitForRowCount(rowCount) {
  return waitFor(() => expect(getListProps().data).toHaveLength(rowCount));
}

describe('QueryList with 20 of 25 orders loaded', () => {
  beforeEach(async () => {
    server.data.orders = Array.from({ length: 25 }, () => createOrder());
    await renderScreen('MyOrders');
    await waitUntilIdle();
    await waitForRowCount(20);
  });

  test('loads the next page at its end', async () => {
    await scrollToEnd();

    await waitForRowCount(25);
  });

  test('offers a retry when the next page fails', async () => {
    server.faults.failNext('GET /orders');
    await scrollToEnd();

    await pressButton("Couldn't load more. Try again");

    await waitForRowCount(25);
  });

  test('keeps its rows when a refresh fails', async () => {
    server.faults.failNext('GET /orders');

    await pullToRefresh();

    await screen.findByText(/went wrong on our side/);
    expect(screen.getAllByRole('button', { name: /^ORD-/ })).not.toHaveLength(0);
    expect(getListProps().data).toHaveLength(20);
  });
});
