import { parseSettings } from '@/server/settings/settings';
import { memoryData } from '@/server/testing/memoryData';
import { FAR_TOWN, startNominatimStandIn } from '@/server/testing/osmStandIns';
import { hang, refuse, startStandIn } from '@/server/testing/standIn';
import { at, closedAfterTest, until } from '@/server/testing/testBackend';

import { serve } from './serve';

async function serveWithNominatim() {
  const nominatim = await closedAfterTest(startNominatimStandIn());
  const local = { ...memoryData(), close: jest.fn() };
  const warn = jest.fn();
  const settings = parseSettings({ PORT: '0', NOMINATIM_URL: nominatim.url });
  const backend = await serve({ settings, openData: async () => local, warn });
  const reverse = () => fetch(`${backend.url}/reverse?${at(FAR_TOWN)}`);
  return { nominatim, local, warn, backend, reverse };
}

it('names a taken port before any data is prepared', async () => {
  const { port } = new URL((await closedAfterTest(startStandIn(hang))).url);
  const openData = jest.fn();
  await expect(
    serve({ settings: parseSettings({ PORT: port }), openData, warn: jest.fn() }),
  ).rejects.toThrow(`Port ${port} is already in use`);
  expect(openData).not.toHaveBeenCalled();
});

it('finishes requests under way before it closes its data', async () => {
  const { nominatim, local, backend, reverse } = await serveWithNominatim();
  const release = nominatim.hold();
  const reply = reverse();
  await until(() => nominatim.requests.length);
  const stopped = backend.stop();
  expect(local.close).not.toHaveBeenCalled();
  release();
  expect((await reply).status).toBe(200);
  await stopped;
  expect(local.close).toHaveBeenCalledTimes(1);
});

it('stops even while a provider hangs', async () => {
  const { nominatim, backend, reverse } = await serveWithNominatim();
  nominatim.behave(hang);
  const outcome = reverse().catch(() => 'cut off');
  await until(() => nominatim.requests.length);
  await backend.stop();
  expect(await outcome).toBe('cut off');
});

it('logs a failing provider once, not for each request', async () => {
  const { nominatim, warn, backend, reverse } = await serveWithNominatim();
  nominatim.behave(refuse(500));
  await (await reverse()).text();
  await (await reverse()).text();
  await backend.stop();
  expect(warn.mock.calls).toEqual([['Nominatim answered HTTP 500.']]);
});
