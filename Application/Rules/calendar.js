import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** One calendar month later in UTC, clamped: 31 January gives the last day of February. */
export const addCalendarMonth = date => dayjs.utc(date).add(1, 'month').toDate();
