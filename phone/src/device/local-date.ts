import dayjs from 'dayjs';

/** The calendar day in the phone's time zone. */
export function localDateOf(at: number): string {
  return dayjs(at).format('YYYY-MM-DD');
}
