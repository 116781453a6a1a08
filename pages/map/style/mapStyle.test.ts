import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { MAP_LAYERS } from '@/core/model/settings';
import { withSceneSources } from '@/pages/map/scene/sceneLines';

import { mapStyle } from './mapStyle';

const REGION = { west: 7.4, south: 43.7, east: 7.5, north: 43.8 };

test.each(MAP_LAYERS)('the %s style is valid and names no other host', (layer) => {
  for (const look of [
    { threeD: false, regions: [] },
    { threeD: true, regions: [REGION] },
  ]) {
    const style = withSceneSources(undefined, mapStyle({ layer, ...look }));
    expect(validateStyleMin(style)).toEqual([]);
    expect(JSON.stringify(style)).not.toMatch(/https?:/);
  }
});
