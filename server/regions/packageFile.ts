import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/** The path of a file in an installed package, even one that the package's `exports` hides. */
export function packageFile(name: string, file: string): string {
  const folder = createRequire(__filename)
    .resolve.paths(name)
    ?.map((modules) => path.join(modules, name))
    .find((candidate) => existsSync(candidate));
  if (!folder) throw new Error(`The package ${name} is not installed. Run npm install.`);
  return path.join(folder, file);
}

export const readPackageJson = <Data>(name: string, file: string): Data =>
  JSON.parse(readFileSync(packageFile(name, file), 'utf8')) as Data;
