/** Generates `android/` and `ios/` afresh from app.config.ts. */
import { readFileSync, writeFileSync } from 'node:fs';

import { QUIET_EXPO, run } from './run';

// Expo would copy itself, React and React Native into `dependencies`, which are the backend's alone.
const manifest = readFileSync('package.json');
process.on('exit', () => writeFileSync('package.json', manifest));

run('npx expo prebuild --clean --no-install', QUIET_EXPO);
