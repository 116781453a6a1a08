/** Links made from map data, which anyone can edit: only http, https and tel ever come out. */

/** OpenStreetMap separates several values with semicolons. */
export const firstValue = (values: string): string => values.split(';')[0]?.trim() ?? '';

const WEBSITE = /^(https?:\/\/)?([^\s/\\?#:@.]+(?:\.[^\s/\\?#:@.]+)+(?::\d+)?)([/?#]\S*)?$/i;

export function websiteLink(website: string): { url: string; host: string } | undefined {
  const [, scheme = 'https://', host, path = ''] = WEBSITE.exec(firstValue(website)) ?? [];
  if (!host) return undefined;
  return { url: scheme.toLowerCase() + host + path, host: host.replace(/^www\./i, '') };
}

export function phoneLink(phone: string): string | undefined {
  // "+44 (0)20 …" names a digit that is dialled only without the country code.
  const number = firstValue(phone).replace(/^(\+\d+\s*)\(0\)/, '$1');
  const digits = number.replace(/[\s().\u2010-\u2015-]/g, '');
  return /^\+?\d{3,15}$/.test(digits) ? `tel:${digits}` : undefined;
}
