import { ORDER_STEPS } from '../constants/statuses';

/** The order's events, then the steps still to come. A skipped step is in neither. */
export function buildTimeline({ status, events }) {
  if (status === 'Cancelled') return events;
  const upcomingStatuses = ORDER_STEPS.slice(ORDER_STEPS.indexOf(status) + 1);
  return [
    ...events,
    ...upcomingStatuses.map((upcoming) => ({ status: upcoming, at: null, note: null })),
  ];
}
