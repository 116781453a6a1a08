/**
 * An invented seaside town: five streets by five avenues, 200 m apart, north-east of the origin.
 * Use it as `tinyTown().write(file)`; `at(eastM, northM)` gives a point in it.
 */
import { createSketch, square } from './sketch';

const STREETS = ['Harbour Street', 'Market Street', 'Church Street', 'Mill Street', 'Hill Street'];
const AVENUES = ['First Avenue', 'Second Avenue', 'Third Avenue', 'Fourth Avenue', 'Fifth Avenue'];
const CROSSINGS_M = [0, 200, 400, 600, 800];

function drawStreets({ way, node, relation }) {
  const blocks = (name, position, extra = {}) =>
    CROSSINGS_M.slice(1).map((toM) =>
      way([position(toM - 200), position(toM)], { highway: 'residential', name, ...extra }),
    );
  const eastbound = {
    highway: 'primary',
    oneway: 'yes',
    lanes: '2',
    'turn:lanes': 'left|through;right',
  };
  const streets = STREETS.map((name, row) =>
    blocks(name, (eastM) => [eastM, row * 200], name === 'Market Street' ? eastbound : {}),
  );
  const avenues = AVENUES.map((name, column) => blocks(name, (northM) => [column * 200, northM]));
  // From Mill Street, going east, into Second Avenue, going north.
  relation(
    [
      ['from', streets[3][0]],
      ['via', node([200, 600])],
      ['to', avenues[1][3]],
    ],
    { type: 'restriction', restriction: 'no_left_turn' },
  );
}

function drawWater({ way, relation }) {
  // The coast runs east in two pieces, with a harbour notched into it; a ferry sails far south.
  // prettier-ignore
  way([[-300, -200], [300, -200], [300, -50], [500, -50]], { natural: 'coastline' });
  // prettier-ignore
  way([[500, -50], [500, -200], [1100, -200]], { natural: 'coastline' });
  way(square(600, -450, 100), { natural: 'coastline' });
  // prettier-ignore
  way([[400, -50], [400, -90_000]], { route: 'ferry', name: 'Far Ferry' });

  const [a, b, c, d] = square(620, 620, 160);
  relation(
    [
      ['outer', way([a, b, c])],
      ['outer', way([a, d, c])],
      ['inner', way(square(680, 680, 40))],
    ],
    { type: 'multipolygon', natural: 'water', name: 'Mill Pond' },
  );
}

export function tinyTown({ origin = { lat: 43.2, lon: 5.6 }, name = 'Tinyport' } = {}) {
  const sketch = createSketch(origin);
  const { node, way } = sketch;
  drawStreets(sketch);
  drawWater(sketch);
  node([390, 390], { place: 'town', name, population: '900' });
  node([220, 215], { amenity: 'cafe', name: 'Café Gull' });
  node([240, 215], { amenity: 'pharmacy', name: 'Quay Pharmacy' });
  node([260, 215], { amenity: 'atm' });
  way(square(20, 620, 160), { leisure: 'park', name: 'Hill Park' });
  way(square(420, 410, 30), {
    building: 'yes',
    'building:levels': '4',
    'addr:street': 'Church Street',
    'addr:housenumber': '12',
  });
  return sketch;
}
