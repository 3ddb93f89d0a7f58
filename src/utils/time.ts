import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { secondsToHours } from 'date-fns/secondsToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';

/** Formats 62 as "1:02" and 3723 as "1:02:03". */
export function formatDuration(totalSeconds: number): string {
  const hours = secondsToHours(totalSeconds);
  const minutes = String(secondsToMinutes(totalSeconds) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatTimeOfDay(timestamp: number): string {
  return format(timestamp, 'HH:mm:ss');
}

/** Formats `timestamp` as "today, 14:51", "28 Apr, 14:51" or "28 Apr 2025, 14:51". */
export function formatDateTime(timestamp: number, now = Date.now()): string {
  if (isSameDay(timestamp, now)) return format(timestamp, "'today', HH:mm");
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM, HH:mm' : 'd MMM yyyy, HH:mm');
}
