import { mergePlaces } from './mergePlaces';

const place = (placeRef, name, fields = {}) => ({
  placeRef,
  name,
  address: '',
  kind: 'city',
  lat: 0,
  lon: 0,
  ...fields,
});
const refs = (places) => places.map(({ placeRef }) => placeRef);

it("puts each source's best first and local guesses last", () => {
  const local = [
    place('town/1', 'Parish'),
    place('town/2', 'Paris', { lat: 10 }),
    place('town/3', 'Paris', { lat: 20 }),
  ];
  const online = [place('node/1', 'Café Paris', { kind: 'poi' })];
  expect(refs(mergePlaces('paris', local, online))).toEqual([
    'town/2',
    'node/1',
    'town/3',
    'town/1',
  ]);
});

it("replaces a world entry with the online one, keeping the entry's framing", () => {
  const bounds = { west: -5, south: 42, east: 8, north: 51 };
  const local = [place('country/FR', 'France', { kind: 'country', bounds })];
  const online = [place('relation/1', 'France', { kind: 'country', lat: 1 })];
  expect(mergePlaces('france', local, online)).toEqual([{ ...online[0], bounds }]);
});

it("keeps the user's own version of a place, once", () => {
  const local = [place('way/1', 'High Street', { kind: 'street' })];
  const online = [
    place('way/2', 'High Street', { kind: 'street', lat: 0.001 }),
    place('way/1', 'High Street', { kind: 'street' }),
  ];
  expect(mergePlaces('high st', local, online)).toEqual(local);
});

it('lists once a place that Nominatim has both as a point and as an area', () => {
  const online = [place('node/1', 'Lyon'), place('relation/1', 'Lyon', { lat: 0.01 })];
  expect(refs(mergePlaces('lyon', [], online))).toEqual(['node/1']);
});

it.each(['munich', 'münchen'])('lists once a place that %s finds under two names', (text) => {
  const bounds = { west: -0.2, south: -0.1, east: 0.2, north: 0.1 };
  const online = [place('relation/1', 'München', { lat: 0.02, bounds })];
  expect(mergePlaces(text, [place('town/1', 'Munich')], online)).toEqual(online);
});

it('keeps apart two neighbouring countries that one text finds', () => {
  const country = (ref, name, lon, west, east) =>
    place(ref, name, { kind: 'country', lon, bounds: { west, south: -5, east, north: 4 } });
  const local = [country('country/CG', 'Republic of the Congo', 15, 11, 18.6)];
  const online = [country('relation/1', 'Demokratische Republik Kongo', 23, 12, 31)];
  expect(refs(mergePlaces('congo', local, online))).toEqual(['country/CG', 'relation/1']);
});
