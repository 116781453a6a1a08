/** Exports the app for every platform and checks what must hold of the shipped code. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import sumBy from 'lodash/sumBy';

import { filesUnder } from './files';
import { QUIET_EXPO, run } from './run';

const FOLDER = '.cache/export';
const MAX_WEB_SCRIPT_BYTES = 1_000_000;
const SERVER_SECRETS = {
  STREET_VIEW_KEY: 'marker-of-the-server-key',
  STREET_VIEW_SECRET: 'marker-of-the-signing-secret',
  OSM_CONTACT: 'marker-of-the-operator@example.org',
};

export function checkBundles(): void {
  // Hermes's compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  run(`npx expo export --platform all --output-dir ${FOLDER} ${bytecode}`, {
    ...QUIET_EXPO,
    ...SERVER_SECRETS,
  });

  const bundles = (platform: string) => filesUnder(`${FOLDER}/_expo/static/js/${platform}`);
  for (const platform of ['android', 'ios', 'web']) {
    assert(bundles(platform).length > 0, `No ${platform} bundle was exported`);
  }
  for (const file of filesUnder(FOLDER)) {
    const content = readFileSync(file);
    for (const [name, secret] of Object.entries(SERVER_SECRETS)) {
      assert(!content.includes(secret), `${name} is in ${file}`);
    }
  }

  const webBytes = sumBy(bundles('web'), (file) => gzipSync(readFileSync(file)).length);
  assert(webBytes <= MAX_WEB_SCRIPT_BYTES, `The web app's JavaScript is ${webBytes} bytes gzipped`);
  console.log(`No server key is in any bundle. Web JavaScript: ${webBytes} bytes gzipped.`);
}
