import { getPushRoute } from './pushRoutes';

describe('getPushRoute', () => {
  test('routes an order push to its order, without the status', () => {
    expect(getPushRoute({ type: 'order', orderId: 'order-1', status: 'Dispatched' })).toEqual({
      name: 'OrderDetail',
      params: { orderId: 'order-1' },
    });
  });

  test('routes an announcement push to its announcement', () => {
    expect(getPushRoute({ type: 'announcement', announcementId: 'announcement-1' })).toEqual({
      name: 'UpdateDetail',
      params: { announcementId: 'announcement-1' },
    });
  });

  test.each([{}, { type: 'invoice' }, { type: 'order' }, { type: 'announcement' }])(
    'has no route for %j',
    (notification) => {
      expect(getPushRoute(notification)).toBeNull();
    },
  );
});
