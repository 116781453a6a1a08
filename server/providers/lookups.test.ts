import { once } from 'node:events';

import { Lookups } from './lookups';

it('counts the time that a request waited for its turn against the deadline', async () => {
  const hourMs = 3_600_000;
  const caller = { signal: new AbortController().signal, arrivedAtMs: performance.now() - hourMs };
  const hang = async (signal) => {
    await once(signal, 'abort');
    signal.throwIfAborted();
  };
  await expect(
    new Lookups('OSRM', { deadlineMs: hourMs }).get('key', caller, hang),
  ).rejects.toMatchObject({ code: 'provider_timeout' });
});
