import axios from 'axios';

import { PARTIAL_RESULTS_HEADER } from '@/core/api/replies';

import { createHttpPlacesApi } from './httpPlacesApi';
import { HOME, PLACES } from './testing/fakePlacesApi';

/** The client on a transport that records requests and gives one reply. */
function answering(data, headers = {}) {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    requests.push({ ...config, address: axios.getUri(config) });
    return { data, headers, status: 200, config };
  };
  return { api: createHttpPlacesApi('http://backend', 'fr-FR'), requests };
}

test('typed text stays one parameter, sent with the language and a 10 s timeout', async () => {
  const { api, requests } = answering(PLACES);

  expect(await api.autocomplete({ text: 'B&B #1?lat=9' })).toEqual(PLACES);
  expect(requests[0].address).toBe('http://backend/search?q=B%26B+%231%3Flat%3D9&suggest=1');
  expect(requests[0]).toMatchObject({ timeout: 10_000, headers: { 'Accept-Language': 'fr-FR' } });
});

test('a route request holds plain decimals and a whole heading under 360', async () => {
  const { api, requests } = answering([]);
  await api.routes({ from: { lat: 1e-7, lon: -2 }, to: HOME, mode: 'walk', headingDeg: 359.7 });

  expect(requests[0].params).toEqual({
    from: '0.000000,-2.000000',
    to: '48.858400,2.294500',
    mode: 'walk',
    heading: 0,
  });
});

test('a search says when its results are partial', async () => {
  const { api } = answering(PLACES, { [PARTIAL_RESULTS_HEADER]: '1' });
  expect(await api.search({ text: 'museum' })).toEqual({ places: PLACES, partial: true });
});

test("a Wi-Fi portal's page is a failure, not an empty answer", async () => {
  const { api } = answering('<html>Sign in</html>');
  await expect(api.reverse(HOME)).rejects.toThrow();
});
