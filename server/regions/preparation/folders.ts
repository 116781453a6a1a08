/** The folders of prepared results, which several processes may share. */
import { readdirSync, readFileSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { tryLock, type Release } from './fileLock';

/** Marks a folder that is being written. Nothing ever reads one. */
export const PARTIAL = '.partial-';
/** A region that is no longer set is kept this long, so that going back to it is quick. */
const KEEP_UNUSED_MS = 30 * 24 * 3600 * 1000;
const RESULT_NAME = /^(.+\.[a-z-]+)\.[0-9a-f]{12}$/;

const readersLockIn = (folder: string) => path.join(folder, 'readers.lock');
const contentsIn = (folder: string) => path.join(folder, 'contents.json');

/** Lists a finished folder's files with their sizes. */
export function seal(folder: string): void {
  writeFileSync(readersLockIn(folder), '');
  const sizes = readdirSync(folder, { recursive: true, encoding: 'utf8' }).flatMap((name) => {
    const stats = statSync(path.join(folder, name));
    return stats.isFile() ? [[name, stats.size]] : [];
  });
  writeFileSync(contentsIn(folder), JSON.stringify(sizes));
}

/** Not so after a power cut or an unfinished copy, which leave files missing or short. */
export function isWhole(folder: string): boolean {
  try {
    const sizes = JSON.parse(readFileSync(contentsIn(folder), 'utf8')) as [string, number][];
    return sizes.every(([name, size]) => statSync(path.join(folder, name)).size === size);
  } catch {
    return false;
  }
}

/** Keeps all the folders from being removed; nothing if any of them is missing. */
export function holdAll(folders: readonly string[]): Release | undefined {
  const releases: Release[] = [];
  const releaseAll = () => releases.splice(0).forEach((release) => release());
  for (const folder of folders) {
    const release = isWhole(folder) && tryLock(readersLockIn(folder), 'shared');
    if (release) releases.push(release);
    // It may have been removed between the first look and the lock.
    if (!release || !isWhole(folder)) return void releaseAll();
  }
  return releaseAll;
}

function removeUnlessHeld(folder: string): void {
  if (isWhole(folder)) {
    const release = tryLock(readersLockIn(folder), 'exclusive');
    if (!release) return;
    release();
    // Without this file the folder no longer counts as whole, however far its removal gets.
    rmSync(readersLockIn(folder));
  }
  rmSync(folder, { recursive: true, force: true });
}

/** Removes what interrupted imports left, and outdated results. Needs the preparer's lock. */
export function tidy(root: string, wanted: readonly string[]): void {
  const slotOf = (folder: string) => RESULT_NAME.exec(path.basename(folder))?.[1];
  const wantedSlots = new Set(wanted.map(slotOf));
  const now = new Date();
  for (const name of readdirSync(root)) {
    const folder = path.join(root, name);
    const slot = slotOf(folder);
    if (!slot) {
      if (name.includes(PARTIAL)) rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
    } else if (wanted.includes(folder) && isWhole(folder)) {
      utimesSync(folder, now, now);
    } else if (wantedSlots.has(slot) || now.getTime() - statSync(folder).mtimeMs > KEEP_UNUSED_MS) {
      removeUnlessHeld(folder);
    }
  }
}
