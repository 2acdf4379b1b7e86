import dayjs from 'dayjs';

/** "8 Jan 2027", from a calendar day or, in the phone's time zone, a stamp. */
export const formatDate = (dayOrStamp: string): string => dayjs(dayOrStamp).format('D MMM YYYY');
