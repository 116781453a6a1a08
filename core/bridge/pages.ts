/** What the app and the pages that it embeds agree on, whatever a page is for. */

export const PAGE_NAMES = ['map', 'panorama'] as const;
export type PageName = (typeof PAGE_NAMES)[number];

/** Where the web build serves a page. */
export const pagePath = (name: PageName): string => `pages/${name}.generated.html`;

/** Sent as JSON. `ready` comes first, and `restart` asks for a fresh copy of the page. */
export type PageMessage<Event> =
  { kind: 'ready' } | { kind: 'event'; event: Event } | { kind: 'restart' };
