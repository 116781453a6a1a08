import { readFileSync, statSync } from 'node:fs';

import { parse } from 'dotenv';

import { type Environment, SETTING_NAMES } from './settings';

/** Read when the app is built, from the same file. */
const APP_SETTING = /^(BACKEND_URL|GOOGLE_MAPS_(ANDROID|IOS)_KEY|GLOBE|EXPO_\w+)$/;

/** What a byte of another encoding is read as. */
const NOT_UTF8 = '\ufffd';

/** Between double quotes, dotenv would read the \n of "C:\maps\nepal.osm.pbf" as a line break. */
const withPlainBackslashes = (line: string) => line.replace(/"([^"]*\\[^"]*)"/g, '`$1`');

/** The settings in a `.env` file, if there is one. No line is skipped in silence. */
export function readEnvFile(file: string, warn: (message: string) => void): Environment {
  // Python's virtual environments are often folders of this name.
  if (statSync(file, { throwIfNoEntry: false })?.isDirectory() ?? true) return {};
  const environment: Environment = {};
  for (const [index, line] of readFileSync(file, 'utf8')
    .split(/\r\n?|\n/)
    .entries()) {
    if (/^\s*(#|$)/.test(line)) continue;
    const where = `Line ${index + 1} of ${file}`;
    const [name, value] = Object.entries(parse(withPlainBackslashes(line)))[0] ?? [];
    if (!name || value?.includes(NOT_UTF8))
      throw new Error(`${where} is not NAME=value in UTF-8 text.`);
    if (!SETTING_NAMES.includes(name) && !APP_SETTING.test(name)) {
      warn(`${where} sets ${name}, which is not a setting. See --help for the names.`);
    }
    environment[name] = value;
  }
  return environment;
}
