import dayjs from 'dayjs';

export const FREE_USES_PER_MONTH = 3;

/** The quota's month, "YYYY-MM", in the device's local time. */
export const quotaMonth = date => dayjs(date).format('YYYY-MM');

export const usesLeft = used => Math.max(0, FREE_USES_PER_MONTH - used);
