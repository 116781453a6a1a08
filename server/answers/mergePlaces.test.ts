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
