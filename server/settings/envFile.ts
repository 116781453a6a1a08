import { existsSync, readFileSync } from 'node:fs';

import { parse } from 'dotenv';

import { type Environment, SETTING_NAMES } from './settings';

/** Read when the app is built, from the same file. */
const APP_SETTING = /^(BACKEND_URL|GOOGLE_MAPS_(ANDROID|IOS)_KEY|GLOBE|EXPO_\w+)$/;

/** The settings in a `.env` file, if there is one. No line is skipped in silence. */
export function readEnvFile(file: string, warn: (message: string) => void): Environment {
  if (!existsSync(file)) return {};
  const environment: Environment = {};
  for (const [index, line] of readFileSync(file, 'utf8')
    .split(/\r\n?|\n/)
    .entries()) {
    if (/^\s*(#|$)/.test(line)) continue;
    const where = `Line ${index + 1} of ${file}`;
    const [name, value] = Object.entries(parse(line))[0] ?? [];
    if (!name) throw new Error(`${where} is not NAME=value in UTF-8 text.`);
    if (!SETTING_NAMES.includes(name) && !APP_SETTING.test(name)) {
      warn(`${where} sets ${name}, which is not a setting. See --help for the names.`);
    }
    environment[name] = value;
  }
  return environment;
}
