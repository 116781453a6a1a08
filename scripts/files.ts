import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The files at or under `path`, in a fixed order; none if it does not exist. */
export function filesUnder(path: string): string[] {
  const entry = statSync(path, { throwIfNoEntry: false });
  if (!entry?.isDirectory()) return entry ? [path] : [];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}
