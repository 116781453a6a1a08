/** The kinds of value that settings take, as people really write them. */
import { isIP } from 'node:net';
import { homedir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

/** Shells on Windows and `docker --env-file` leave quotes in the value. */
const unquote = (text: string): string => text.replace(/^[\s"'`“”‘’]+|[\s"'`“”‘’]+$/g, '');

/** A setting that may be left out, or left empty. */
export const optional = <Value>(schema: z.ZodType<Value, string>) =>
  z
    .string()
    .optional()
    .transform((text = '') => unquote(text) || undefined)
    .pipe(schema.optional());

export const listOf = <Item>(item: z.ZodType<Item, string>) =>
  z
    .string()
    .transform((text) => text.split(',').map(unquote).filter(Boolean))
    .pipe(z.array(item))
    .transform((items) => [...new Set(items)]);

export const wholeNumber = (problem: string, max = Number.MAX_SAFE_INTEGER) =>
  z.string().regex(/^\d+$/, problem).transform(Number).pipe(z.number(problem).max(max, problem));

/** No shell expands what is in `.env`. */
export const filePath = z
  .string()
  .transform((text) => path.resolve(text.replace(/^(~|\$HOME|\$\{HOME\})(?=$|[/\\])/, homedir)));

export const hostName = z
  .string()
  .transform((text) => text.replace(/^\[(.*)\]$/, '$1'))
  .refine(
    (text) => isIP(text) !== 0 || z.hostname().safeParse(text).success,
    'must be an address or a host name, such as 127.0.0.1 or 0.0.0.0, with no port',
  );

const NOT_A_WEB_ADDRESS = 'must be an address that starts with http:// or https://';

export const webAddress = z
  .url({ protocol: /^https?$/, error: NOT_A_WEB_ADDRESS, abort: true })
  .refine((text) => !/[?#]/.test(text), 'must not hold a ? or a #')
  .transform((text) => new URL(text).href.replace(/\/+$/, ''));

export const addressRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list addresses or ranges, such as 127.0.0.1, 10.0.0.0/8',
});
