import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives paths in a folder that is removed after the test file has run. */
export function scratchPaths() {
  const folder = mkdtempSync(path.join(tmpdir(), 'regions-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  let count = 0;
  return (name = `file-${++count}`) => path.join(folder, name);
}

/** Children inherit Node's options, and under Jest those hold nothing that runs TypeScript. */
export function letChildrenRunTypeScript() {
  process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --require tsx/cjs`;
}
