/** Runs the backend on the local network, and Expo's dev server with the app pointed at it. */
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';

import { config } from 'dotenv';

// Kept out of the environment: the backend and Expo each read `.env` themselves.
const settings = { ...config({ processEnv: {}, quiet: true }).parsed, ...process.env };

function stop(problem: string): never {
  console.error(problem);
  process.exit(1);
}

function localNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home Wi-Fi is nearly always 192.168; containers and VPNs take the other private ranges.
  const address = addresses.find((each) => each.startsWith('192.168.')) ?? addresses[0];
  return (
    address ?? stop('This computer is on no local network. Join the Wi-Fi that the phone is on.')
  );
}

function addressForPhone({ hostname, port }: URL): string {
  if (/^(localhost|127\.[\d.]+|\[::1\])$/.test(hostname)) {
    stop(`HOST is ${hostname}, which a phone can't reach. Unset it, or set BACKEND_URL.`);
  }
  const isEveryAddress = hostname === '0.0.0.0' || hostname === '[::]';
  return `http://${isEveryAddress ? localNetworkAddress() : hostname}:${port || 80}`;
}

function startExpo(backendUrl: string) {
  // Expo Go can't show Google's map, so a key means a development build.
  const keyed = settings.GOOGLE_MAPS_ANDROID_KEY || settings.GOOGLE_MAPS_IOS_KEY;
  const options = [keyed ? '--dev-client' : '--go', ...process.argv.slice(2)];
  console.log(`The app will call the backend at ${backendUrl}. Set BACKEND_URL to change that.`);
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...options], {
    stdio: 'inherit',
    env: { ...process.env, BACKEND_URL: backendUrl, EXPO_NO_TELEMETRY: '1' },
  });
}

const backend = spawn(process.execPath, ['dist/server/cli.js'], {
  stdio: ['ignore', 'pipe', 'inherit'],
  env: { ...process.env, HOST: settings.HOST || '0.0.0.0' },
});
backend.on('exit', (code) => (process.exitCode = code ?? 0));
process.on('exit', () => backend.kill());

createInterface(backend.stdout).on('line', (line) => {
  console.log(line);
  const url = /ready at (\S+)/.exec(line)?.[1];
  if (!url) return;
  const expo = startExpo(settings.BACKEND_URL || addressForPhone(new URL(url)));
  expo.on('exit', () => backend.kill());
  backend.on('exit', () => expo.kill());
});
