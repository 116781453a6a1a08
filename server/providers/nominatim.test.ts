import { movePoint } from '@/core/geo/point';
import { MID_OCEAN } from '@/server/testing/memoryData';
import { FAR_TOWN, nominatimEntry, startNominatimStandIn } from '@/server/testing/osmStandIns';
import { at, closedAfterTest, startTestBackend } from '@/server/testing/testBackend';

import { addressFromNominatim, placesFromNominatim } from './nominatimReply';

async function start() {
  const { url, requests } = await closedAfterTest(startNominatimStandIn());
  const { get } = await startTestBackend({ NOMINATIM_URL: `${url}/` });
  return { get, asked: () => requests.map(({ url }) => Object.fromEntries(url.searchParams)) };
}

describe('asking Nominatim', () => {
  it("passes on the user's language, and keeps each language's answer apart", async () => {
    const { get, asked } = await start();
    for (const [text, language] of [
      ['Linde', 'de'],
      ['Linde', 'es-UY,es;q=0.9'],
      ['LINDE', 'de'],
    ]) {
      await get(`/search?q=${text}`, { headers: { 'accept-language': language } });
    }
    expect(asked().map((params) => params['accept-language'])).toEqual(['de', 'es-UY,es']);
  });

  it('sends markup and separators as plain text', async () => {
    const { get, asked } = await start();
    const text = `<b>"a"</b> &format=xml#*`;
    await get(`/search?q=${encodeURIComponent(text)}`);
    expect(asked()).toMatchObject([{ q: text, format: 'jsonv2' }]);
  });

  it('favours a rough box around the user, and measures from their exact position', async () => {
    const { get, asked } = await start();
    for (const awayM of [200, 900]) {
      const { body } = await get(`/search?q=hotel+linde&${at(movePoint(FAR_TOWN, 0, awayM))}`);
      expect(body[0].distanceM).toBe(awayM);
    }
    await get('/search?q=hotel+linde&lat=90&lon=180');
    expect(asked().map(({ viewbox }) => viewbox)).toEqual([
      '9.75,49.75,10.25,50.25',
      '179.75,89.75,180.00,90.00',
    ]);
  });

  it('takes "Unable to geocode" as no address, and remembers it', async () => {
    const { get, asked } = await start();
    await get(`/reverse?${at(MID_OCEAN)}`);
    expect(await get(`/reverse?${at(MID_OCEAN)}`)).toMatchObject({
      status: 200,
      body: { address: null },
    });
    expect(asked()).toHaveLength(1);
  });
});

describe("reading Nominatim's replies", () => {
  const read = (fields) => placesFromNominatim([nominatimEntry(fields)])[0];

  it('gives a place with numbers, a stable reference and its details', () => {
    expect(read({ extratags: { opening_hours: '24/7', website: 'javascript:alert(1)' } })).toEqual({
      placeRef: 'way/42',
      name: 'Hotel Linde',
      address: 'Marktstraße 5, Altstadt, Fernstadt, Deutschland',
      kind: 'poi',
      category: 'hotels',
      hours: '24/7',
      lat: 50,
      lon: 10,
      bounds: { west: 9.9997, south: 49.9998, east: 10.0003, north: 50.0002 },
    });
  });

  it('names a house by its street and number', () => {
    expect(read({ name: '', category: 'building', type: 'yes' })).toMatchObject({
      name: 'Marktstraße 5',
      address: 'Altstadt, Fernstadt, Deutschland',
      kind: 'address',
    });
  });

  it.each([
    ['country', 4, 'country'],
    ['state_district', 10, 'state'],
    ['city', 16, 'city'],
    ['city_district', 18, 'district'],
  ])('reads the border of a %s as such', (addresstype, rank, kind) => {
    const border = { category: 'boundary', type: 'administrative', addresstype, place_rank: rank };
    expect(read(border).kind).toBe(kind);
  });

  it('refers to a postcode by its coordinates', () => {
    const postcode = {
      osm_type: undefined,
      osm_id: undefined,
      category: 'place',
      type: 'postcode',
    };
    expect(read(postcode)).toMatchObject({ placeRef: '50,10', kind: 'district' });
  });

  it('drops a box that goes round the earth', () => {
    expect(read({ boundingbox: ['-21', '-12', '-180', '180'] }).bounds).toBeUndefined();
  });

  it('refuses coordinates that are not numbers', () => {
    expect(() => read({ lat: '' })).toThrow();
    expect(() => read({ lon: 'east' })).toThrow();
  });

  it('says "Near" when the closest address is not at the point', () => {
    const line = 'Hotel Linde, Marktstraße 5, Altstadt, Fernstadt, Deutschland';
    expect(addressFromNominatim(nominatimEntry(), FAR_TOWN)).toBe(line);
    expect(addressFromNominatim(nominatimEntry(), movePoint(FAR_TOWN, 0, 700))).toBe(
      `Near ${line}`,
    );
  });
});
