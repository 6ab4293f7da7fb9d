import { act, screen } from '@testing-library/react-native';
import { createAnnouncement, createOrder } from '../../../dev/mock-server/fixtures';
import {
  getCurrentRoute,
  launchApp,
  phone,
  pressButton,
  renderScreen,
  server,
  setAppState,
  signIn,
  waitUntilIdle,
} from '../../test/appHarness';

let order;
let orderPush;

async function renderIdleScreen(routeName, params) {
  await renderScreen(routeName, params);
  await waitUntilIdle();
}

function receivePush(notification) {
  return act(async () => phone.pushService.emitNotification(notification));
}

function tapPush(notification) {
  return act(async () => phone.pushService.emitTap(notification));
}

function expectOrderOpen() {
  expect(getCurrentRoute()).toMatchObject({ name: 'OrderDetail', params: { orderId: order.id } });
}

beforeEach(() => {
  order = createOrder();
  server.data.orders.push(order);
  orderPush = { type: 'order', orderId: order.id, status: 'Confirmed' };
});

describe('a push in the foreground', () => {
  test('shows its title in a toast', async () => {
    await renderScreen('More');

    await receivePush({ ...orderPush, title: 'Order ORD-20260312-0001 confirmed' });

    expect(await screen.findByText('Order ORD-20260312-0001 confirmed')).toBeOnTheScreen();
  });

  test("opens its order from the toast's View", async () => {
    await renderScreen('More');
    await receivePush(orderPush);

    await pressButton('View');

    expectOrderOpen();
  });

  test("shows the server's status, not the payload's", async () => {
    await renderIdleScreen('MyOrders');
    order.status = 'Dispatched';

    await receivePush({ ...orderPush, status: 'Confirmed' });

    expect(
      await screen.findByRole('button', { name: /ORD-20260312-0001.*Dispatched/ }),
    ).toBeOnTheScreen();
  });

  test("updates the header's points after a delivery", async () => {
    await renderIdleScreen('Formulate');
    server.data.accounts[0].pointsBalance = 554;

    await receivePush({ ...orderPush, status: 'Delivered' });

    expect(await screen.findByLabelText('554 points, open Rewards')).toBeOnTheScreen();
  });

  test('adds a new announcement to the open feed and its unread count', async () => {
    await renderIdleScreen('Updates');
    const announcement = createAnnouncement({ title: 'New depot hours' });
    server.data.announcements.push(announcement);

    await receivePush({ type: 'announcement', announcementId: announcement.id });

    expect(await screen.findByText('New depot hours')).toBeOnTheScreen();
    expect(await screen.findByText('2 unread')).toBeOnTheScreen();
  });

  test('is ignored if its type is unknown', async () => {
    await renderScreen('More');

    await receivePush({ type: 'invoice', title: 'Invoice ready' });

    expect(screen.queryByText('Invoice ready')).toBeNull();
  });
});

test('a return to the foreground shows what changed in the background', async () => {
  await renderIdleScreen('Updates');
  await setAppState('background');
  server.data.announcements.push(createAnnouncement({ title: 'New depot hours' }));

  await setAppState('active');

  expect(await screen.findByText('New depot hours')).toBeOnTheScreen();
});

describe('a tap on a notification', () => {
  test('opens its announcement', async () => {
    const [announcement] = server.data.announcements;
    await renderScreen('More');

    await tapPush({ type: 'announcement', announcementId: announcement.id });

    expect(await screen.findByRole('heading', { name: announcement.title })).toBeOnTheScreen();
  });

  test('opens its order from a cold start', async () => {
    await renderIdleScreen('More');
    screen.unmount();
    await tapPush(orderPush);

    await launchApp();

    await screen.findByRole('heading', { name: order.number });
    expectOrderOpen();
  });

  test('opens its order after sign-in', async () => {
    await launchApp();
    await tapPush(orderPush);

    await signIn();

    expectOrderOpen();
  });

  test('opens its order after sign-in when the stored session has expired', async () => {
    await renderIdleScreen('More');
    screen.unmount();
    server.data.sessions = [];
    await tapPush(orderPush);
    await launchApp();

    await signIn();

    expectOrderOpen();
  });

  test('does not open the current order a second time', async () => {
    await renderScreen('OrderDetail', { orderId: order.id });
    await tapPush(orderPush);

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('Formulate');
  });

  test('opens another order above the current one', async () => {
    const otherOrder = createOrder({ number: 'ORD-20260312-0002' });
    server.data.orders.push(otherOrder);
    await renderScreen('OrderDetail', { orderId: order.id });
    await tapPush({ ...orderPush, orderId: otherOrder.id });

    await pressButton('Back');

    expectOrderOpen();
  });
});
