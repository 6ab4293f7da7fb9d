import { screen, waitFor } from '@testing-library/react-native';
import {
  findRequests,
  pressButton,
  restartApp,
  server,
  setAppState,
  setOffline,
  waitUntilStored,
} from '../../test/appHarness';
import {
  WALL_PRIMER,
  addServerLine,
  getQuantityInput,
  getServerQuantities,
  pressButtonsAtOnce,
  renderCart,
} from '../../test/cartHarness';

const INCREASE = `Increase Packs of ${WALL_PRIMER}`;

function waitUntilSaved(quantities) {
  return waitFor(() => {
    expect(getServerQuantities()).toEqual(quantities);
    expect(screen.queryByLabelText('Total, Pending')).not.toBeOnTheScreen();
  });
}

async function submitFailingEdit() {
  await pressButton(INCREASE);
  await screen.findByText("We couldn't update your cart");
}

describe('useCartSync with 1 pack in the cart', () => {
  beforeEach(async () => {
    addServerLine('Wall Primer', 1);
    await renderCart();
  });

  test('sends 10 rapid taps in one request', async () => {
    await pressButtonsAtOnce(Array(10).fill(INCREASE));

    await waitUntilSaved({ 'Wall Primer': 11 });
    expect(findRequests('PUT /cart')).toHaveLength(1);
  });

  test('sends the taps made during a request in one more request', async () => {
    const releaseRequest = server.faults.holdNext('PUT /cart');
    await pressButton(INCREASE);
    await waitFor(() => expect(findRequests('PUT /cart')).toHaveLength(1));

    for (let tapCount = 1; tapCount < 10; tapCount += 1) await pressButton(INCREASE);
    releaseRequest();

    await waitUntilSaved({ 'Wall Primer': 11 });
    expect(findRequests('PUT /cart')).toHaveLength(2);
  });

  test("keeps another phone's line", async () => {
    addServerLine('Wood Primer', 3);

    await pressButton(INCREASE);

    await waitUntilSaved({ 'Wall Primer': 2, 'Wood Primer': 3 });
  });

  test('keeps a failed edit on screen', async () => {
    server.faults.failNext('PUT /cart');

    await submitFailingEdit();

    expect(getQuantityInput(WALL_PRIMER)).toHaveDisplayValue('2');
  });

  test('counts a tap once when its response is lost and it is sent again', async () => {
    server.faults.dropNextResponse('PUT /cart');
    await submitFailingEdit();

    await pressButton('Try again');

    await waitUntilSaved({ 'Wall Primer': 2 });
  });

  describe('sends a failed edit again', () => {
    beforeEach(async () => {
      server.faults.failNext('PUT /cart');
      await submitFailingEdit();
    });

    test('on "Try again"', async () => {
      await pressButton('Try again');

      await waitUntilSaved({ 'Wall Primer': 2 });
    });

    test('after a reconnection', async () => {
      await setOffline(true);
      await setOffline(false);

      await waitUntilSaved({ 'Wall Primer': 2 });
    });

    test('when the app leaves the foreground', async () => {
      await setAppState('background');

      await waitUntilSaved({ 'Wall Primer': 2 });
    });

    test('after a restart', async () => {
      await waitUntilStored('isAddition');

      await restartApp();

      await waitUntilSaved({ 'Wall Primer': 2 });
    });
  });
});
