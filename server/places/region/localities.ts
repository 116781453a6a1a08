/** Works out which town, district and country each place of a region is in. */
import maxBy from 'lodash/maxBy';
import once from 'lodash/once';

import type { Bounds } from '@/core/geo/bounds';
import { type LatLon, METRES_PER_DEGREE } from '@/core/geo/point';
import { boundsAround } from '@/server/places/extent';
import type { OsmFeature } from '@/server/places/osmFeature';
import {
  boxOf,
  metresPerDegreeEast,
  type Pair,
  polygonsOf,
} from '@/server/regions/shapes/geometry';

import { indexBoxes } from './boxIndex';
import { contextWords } from './names';
import { footprintOf, isInside } from './shape';

interface Locality {
  town?: string;
  district?: string;
  /** Every name of the surroundings that someone might add to a query. */
  words: string[];
}

interface Named {
  name: string;
  words: string[];
}
type Centre = Named & LatLon & { reachM: number };

/** How far each kind of settlement usually spreads. The one whose spread fits best claims a point. */
const TOWN_REACH_M: Partial<Record<string, number>> = { city: 6000, town: 2500, village: 1200 };
const DISTRICT_REACH_M: Partial<Record<string, number>> = {
  suburb: 1000,
  quarter: 600,
  neighbourhood: 500,
  hamlet: 300,
};
/** Where the population is mapped, it says more than the kind: a million people spread 10 km. */
const METRES_PER_ROOT_PERSON = 10;
const MIN_REACH_M = 600;
const MAX_TOWN_REACHES = 6;
const MAX_DISTRICT_REACHES = 1.5;
/** In most countries, the level of a municipality. */
const MUNICIPAL_LEVEL = '8';

function claimant(
  centres: readonly Centre[],
  point: LatLon,
  maxReaches: number,
): Centre | undefined {
  const metresEast = metresPerDegreeEast(point.lat);
  let best: Centre | undefined;
  let least = maxReaches ** 2;
  for (const centre of centres) {
    const [eastM, northM] = [
      (centre.lon - point.lon) * metresEast,
      (centre.lat - point.lat) * METRES_PER_DEGREE,
    ];
    const squaredReaches = (eastM * eastM + northM * northM) / centre.reachM ** 2;
    if (squaredReaches < least) [best, least] = [centre, squaredReaches];
  }
  return best;
}

const indexClaims = (centres: readonly Centre[], maxReaches: number) =>
  indexBoxes(
    centres.map((centre) => ({
      ...centre,
      bounds: boundsAround(centre, centre.reachM * maxReaches),
    })),
  );

/** Add every feature before asking about any point. */
export class Localities {
  private readonly towns: Centre[] = [];
  private readonly districts: Centre[] = [];
  private readonly municipalities: (Named & { bounds: Bounds; rings: Pair[][] })[] = [];
  private readonly countryVotes = new Map<string, number>();
  private readonly indexes = once(() => ({
    municipalities: indexBoxes(this.municipalities),
    towns: indexClaims(this.towns, MAX_TOWN_REACHES),
    districts: indexClaims(this.districts, MAX_DISTRICT_REACHES),
  }));

  add({ tags, geometry }: OsmFeature): void {
    const country =
      tags['addr:country'] ?? tags['is_in:country_code'] ?? tags['ISO3166-2']?.slice(0, 2);
    if (country) this.countryVotes.set(country, (this.countryVotes.get(country) ?? 0) + 1);

    const { name, place = '' } = tags;
    const isMunicipality =
      tags.boundary === 'administrative' && tags.admin_level === MUNICIPAL_LEVEL;
    const reachM = TOWN_REACH_M[place] ?? DISTRICT_REACH_M[place];
    if (!name || !(isMunicipality || reachM)) return;

    const named = { name, words: contextWords(name, tags['name:en'], tags['name:ru']) };
    const rings = polygonsOf(geometry).flat();
    if (isMunicipality && rings.length > 0) {
      this.municipalities.push({ ...named, bounds: boxOf(rings), rings });
    } else if (reachM) {
      const centres = TOWN_REACH_M[place] ? this.towns : this.districts;
      const spreadM = METRES_PER_ROOT_PERSON * Math.sqrt(Number(tags.population));
      centres.push({
        ...named,
        ...footprintOf(geometry),
        reachM: spreadM > MIN_REACH_M ? spreadM : reachM,
      });
    }
  }

  /** The country that the region's tags name most often. */
  get countryCode(): string | undefined {
    return maxBy([...this.countryVotes], ([, votes]) => votes)?.[0].toUpperCase();
  }

  at(point: LatLon): Locality {
    const { municipalities, towns, districts } = this.indexes();
    const municipality = municipalities.at(point).find(({ rings }) => isInside(rings, point));
    const town = claimant(towns.at(point), point, MAX_TOWN_REACHES);
    const district = claimant(districts.at(point), point, MAX_DISTRICT_REACHES);
    // A village counts beside its municipality, but the next municipality's doesn't.
    const isOwnTown = !municipality || (town && isInside(municipality.rings, town));
    return {
      town: (municipality ?? town)?.name,
      district: district?.name,
      words: [municipality, isOwnTown ? town : undefined, district].flatMap(
        (area) => area?.words ?? [],
      ),
    };
  }
}
