/** Counts the images bought each UTC day, on disk: restarts and other backends share the count. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Database from 'libsql';

import { Failure } from '@/server/failure';

const DAY_MS = 86_400_000;

interface DailyCap {
  failIfSpent(): void;
  /**
   * Counts an image before it is asked for, so that parallel requests can't pass the cap. The result
   * takes it back, for an image that Google refused and so did not bill.
   */
  spend(): () => void;
}

const NO_CAP: DailyCap = { failIfSpent: () => undefined, spend: () => () => undefined };

const today = () => Math.floor(Date.now() / DAY_MS);

function usedUp(): Failure {
  const untilTomorrowS = Math.ceil((DAY_MS - (Date.now() % DAY_MS)) / 1000);
  return new Failure('daily_cap', "Today's street view images are used up.", untilTomorrowS);
}

/** Writes at once, so that a read-only folder stops the start and not the first panorama. */
function openUsage(file: string) {
  try {
    mkdirSync(path.dirname(file), { recursive: true });
    const database = new Database(file);
    database.exec(`
      PRAGMA busy_timeout = 1000;
      CREATE TABLE IF NOT EXISTS usage (day INTEGER PRIMARY KEY, images INTEGER NOT NULL);
      INSERT OR IGNORE INTO usage VALUES (0, 0);
      DELETE FROM usage WHERE day < ${today()};
    `);
    return database;
  } catch (cause) {
    throw new Error(
      `Street view counts its images in ${file}, which is read-only or damaged. ` +
        'Check DATA_DIR, or delete the file to count from 0.',
      { cause },
    );
  }
}

export function openDailyCap(dataDir: string, maxImages: number): DailyCap {
  if (maxImages === Infinity) return NO_CAP;
  const database = openUsage(path.join(dataDir, 'street-view-usage.sqlite'));
  const count = database.prepare('SELECT total(images) FROM usage WHERE day = ?').raw();
  const add = database.prepare(`
    INSERT INTO usage SELECT :day, 1 WHERE :maxImages > 0
    ON CONFLICT DO UPDATE SET images = images + 1 WHERE images < :maxImages
  `);
  const takeBack = database.prepare('UPDATE usage SET images = images - 1 WHERE day = ?');
  return {
    failIfSpent() {
      const [images] = count.get(today()) as [number];
      if (images >= maxImages) throw usedUp();
    },
    spend() {
      const day = today();
      if (add.run({ day, maxImages }).changes === 0) throw usedUp();
      return () => void takeBack.run(day);
    },
  };
}
