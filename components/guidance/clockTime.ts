/**
 * The time of day as this phone writes it, such as "9:42" or "9:42 AM". A kept formatter would stay
 * in the old time zone after a border.
 */
export const clockTime = (timeMs: number): string =>
  new Date(timeMs).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
