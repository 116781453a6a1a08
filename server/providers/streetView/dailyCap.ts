/** Counts the images bought each UTC day. The count is on disk, so a restart doesn't reset it. */
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { Failure } from '@/server/failure';

const DAY_MS = 86_400_000;
const usageSchema = z.object({ day: z.string(), images: z.number().int().nonnegative() });
type Usage = z.infer<typeof usageSchema>;

const today = () => new Date(Date.now()).toISOString().slice(0, 10);

function readUsage(file: string): Usage {
  try {
    return usageSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return { day: today(), images: 0 };
    throw new Error(`${file} is unreadable. Delete it to count today's images from 0.`);
  }
}

export class DailyCap {
  readonly #file: string;
  readonly #maxImages: number;
  #usage: Usage;

  constructor(dataDir: string, maxImages: number) {
    this.#file = path.join(dataDir, 'street-view-usage.json');
    this.#maxImages = maxImages;
    this.#usage = readUsage(this.#file);
  }

  failIfSpent(): void {
    if (this.#imagesToday() < this.#maxImages) return;
    const untilTomorrowS = Math.ceil((DAY_MS - (Date.now() % DAY_MS)) / 1000);
    throw new Failure('daily_cap', "Today's street view images are used up.", untilTomorrowS);
  }

  /** Counts an image before it is asked for, so that parallel requests can't pass the cap. */
  spend(): void {
    this.failIfSpent();
    this.#save(this.#imagesToday() + 1);
  }

  /** For an image that Google refused, and so did not bill. */
  refund(): void {
    this.#save(Math.max(0, this.#imagesToday() - 1));
  }

  #imagesToday(): number {
    return this.#usage.day === today() ? this.#usage.images : 0;
  }

  #save(images: number): void {
    this.#usage = { day: today(), images };
    mkdirSync(path.dirname(this.#file), { recursive: true });
    const draft = `${this.#file}.${process.pid}`;
    writeFileSync(draft, JSON.stringify(this.#usage));
    renameSync(draft, this.#file);
  }
}
