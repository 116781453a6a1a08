/** The world's index and every region's, opened read-only and searched as one. */
import { type Bounds, contains } from '@/core/geo/bounds';
import type { PlaceIndex } from '@/server/sources';

import { nearestPlaces } from './nearestPlaces';
import { createSpatialReader } from './region/spatial';
import type { Source } from './search/findMatches';
import { searchPlaces } from './search/searchPlaces';
import { openReadOnly } from './store/database';
import { createTextReader } from './store/textReader';
import { createTownFinder } from './world/nearestTown';

interface PlaceIndexFiles {
  worldFile: string;
  regions: readonly { id: string; file: string; bounds: Bounds }[];
}

export function openPlaceIndex(files: PlaceIndexFiles): PlaceIndex {
  const worldDb = openReadOnly(files.worldFile);
  const world = createTextReader(worldDb, 'world');
  const regions = files.regions.map(({ id, file, bounds }) => {
    const db = openReadOnly(file);
    const spatial = createSpatialReader(db);
    const source: Source = {
      ...createTextReader(db, 'region'),
      bounds,
      house: (street, number) => spatial.house(street, number),
    };
    return { id, bounds, db, spatial, source };
  });

  return {
    search(request, inRegion = () => true) {
      const included = regions.filter(({ id }) => inRegion(id));
      return searchPlaces([world, ...included.map(({ source }) => source)], request);
    },

    nearby: (request) =>
      nearestPlaces(
        regions.flatMap(({ spatial }) => spatial.amenities(request)),
        request,
      ),

    addressAt(point) {
      for (const { bounds, spatial } of regions) {
        const address = contains(bounds, point) && spatial.addressAt(point);
        if (address) return address;
      }
      return null;
    },

    townNear: createTownFinder(worldDb),

    close() {
      for (const { db } of [{ db: worldDb }, ...regions]) db.close();
    },
  };
}
