const formatter = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** The time of day as this phone writes it, such as "9:42" or "9:42 AM". */
export const clockTime = (timeMs: number): string => formatter.format(timeMs);
