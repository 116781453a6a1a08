const MAX_LANGUAGES = 3;
const ENTRY = /^\s*([a-z]{2,3}(?:[-_][a-z0-9]{2,8}){0,2})\s*(?:;\s*q=([\d.]+))?\s*$/i;

/** The language tags of an `Accept-Language` header, best first, with nothing else let through. */
export function languagesOf(header = ''): string[] {
  return header
    .split(',')
    .map((entry) => {
      const [, tag = '', weight = '1'] = ENTRY.exec(entry) ?? [];
      return { tag: tag.replaceAll('_', '-'), weight: Number(weight) };
    })
    .filter(({ tag, weight }) => tag && weight > 0)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_LANGUAGES)
    .map(({ tag }) => tag);
}
