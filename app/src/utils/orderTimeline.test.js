import { buildTimeline } from './orderTimeline';

function listStepStatuses(...eventStatuses) {
  const events = eventStatuses.map((status) => ({ status, at: '2027-01-06T10:00:00Z' }));
  return buildTimeline({ status: eventStatuses.at(-1), events }).map((step) => step.status);
}

describe('buildTimeline', () => {
  test('lists the steps still to come', () => {
    expect(listStepStatuses('Submitted')).toEqual([
      'Submitted',
      'Confirmed',
      'Dispatched',
      'Delivered',
    ]);
  });

  test('leaves out a skipped step', () => {
    expect(listStepStatuses('Submitted', 'Dispatched')).toEqual([
      'Submitted',
      'Dispatched',
      'Delivered',
    ]);
  });

  test('ends at a cancellation', () => {
    expect(listStepStatuses('Submitted', 'Cancelled')).toEqual(['Submitted', 'Cancelled']);
  });
});
