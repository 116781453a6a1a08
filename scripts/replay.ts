/** `npm run replay -- FILE`: one recorded trip per line in, one array of answers per line out. */
import { open } from 'node:fs/promises';
import { resolve } from 'node:path';

import { z } from 'zod';

import { replayTrip } from './replayTrip';

function reasonOf(error: unknown): string {
  const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
  if (issue) return [z.core.toDotPath(issue.path), issue.message].filter(Boolean).join(': ');
  return error instanceof Error ? error.message : String(error);
}

async function replayFile(path: string): Promise<void> {
  // npm runs scripts from the project's root, wherever the user typed the command.
  const file = await open(resolve(process.env.INIT_CWD ?? '', path));
  let lineNumber = 0;
  for await (const line of file.readLines()) {
    lineNumber++;
    // This also takes off a byte order mark.
    const json = line.trim();
    if (!json) continue;
    try {
      console.log(JSON.stringify(replayTrip(json)));
    } catch (error) {
      throw new Error(`line ${lineNumber}: ${reasonOf(error)}`, { cause: error });
    }
  }
}

const [path, ...extra] = process.argv.slice(2);
if (!path || extra.length > 0) {
  console.error('Usage: npm run replay -- FILE   (the format is in docs/follow-mode.md)');
  process.exitCode = 2;
} else {
  replayFile(path).catch((error: unknown) => {
    console.error(`${path}: ${reasonOf(error)}`);
    process.exitCode = 1;
  });
}
