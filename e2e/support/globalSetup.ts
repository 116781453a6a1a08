import { startBackend } from './backend';

/** One backend with the sample cities serves all tests, unless `E2E_URL` names a running one. */
export default async function globalSetup() {
  if (process.env.E2E_URL) return;
  const backend = await startBackend();
  process.env.E2E_URL = backend.url;
  return backend.stop;
}
