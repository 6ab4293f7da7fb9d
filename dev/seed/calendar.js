const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;
const TIME_ZONE = 'Asia/Kolkata';
const UTC_OFFSET_MINUTES = 330;

function addMinutes(date, minutes) {
  return new Date(date.getTime() + minutes * MINUTE_MS);
}

/** Returns `time` (HH:mm in the company's time zone) on the day `dayOffset` days after `date`. */
function getLocalTime(date, dayOffset, time) {
  const localDate = addMinutes(date, dayOffset * MINUTES_PER_DAY + UTC_OFFSET_MINUTES);
  const [isoDay] = localDate.toISOString().split('T');
  return addMinutes(new Date(`${isoDay}T${time}Z`), -UTC_OFFSET_MINUTES);
}

/** Returns `time` on the day `daysAgo` days before `now`, or a minute ago if that is earlier. */
function getPastTime(now, daysAgo, time) {
  return new Date(Math.min(getLocalTime(now, -daysAgo, time), addMinutes(now, -1)));
}

/** Formats the day `dayOffset` days after `date`, as in "26 January". */
function formatDay(date, dayOffset) {
  const options = { day: 'numeric', month: 'long', timeZone: TIME_ZONE };
  return getLocalTime(date, dayOffset, '12:00').toLocaleDateString('en-IN', options);
}

module.exports = { addMinutes, formatDay, getLocalTime, getPastTime };
