/** Reads the coordinates inside geo: URIs (RFC 5870) and Google Maps and OpenStreetMap links. */

interface LinkContent {
  /** Texts that may hold the point: the marked place first, the centre of the view last. */
  places: (string | undefined)[];
  zoom?: string;
}

const DECIMAL = String.raw`-?\d+(?:\.\d+)?`;
const GOOGLE =
  /^(?:https?:\/\/)?(?:maps\.google\.[a-z.]+|(?:www\.)?google\.[a-z.]+\/maps)|^\/maps\//;
const OPENSTREETMAP = /^(?:https?:\/\/)?(?:www\.)?(?:openstreetmap|osm)\.org/;

const parameter = (link: string, name: string) =>
  new RegExp(`[?&#]${name}=([^&#]+)`).exec(link)?.[1];

const lastMatch = (link: string, pattern: string) =>
  [...link.matchAll(new RegExp(pattern, 'g'))].pop()?.slice(1) ?? [];

const pair = (lat?: string, lon?: string) => lat && lon && `${lat}, ${lon}`;

function readGeo(link: string): LinkContent {
  const [lat, lon] = lastMatch(link, `^geo: ?(${DECIMAL}), ?(${DECIMAL})(?:$|[,;?])`);
  const query = parameter(link, 'q')?.replace(/\(.*/, '');
  // Android writes geo:0,0?q=… when the query is all that it has.
  const placeholder = query !== undefined && Number(lat) === 0 && Number(lon) === 0;
  return { places: [query, placeholder ? undefined : pair(lat, lon)], zoom: parameter(link, 'z') };
}

function readGoogle(link: string): LinkContent {
  const [viewLat, viewLon, viewZoom] = lastMatch(
    link,
    `@(${DECIMAL}),(${DECIMAL})(?:,([\\d.]+)z)?`,
  );
  const named = ['q', 'query', 'destination', 'daddr', 'll', 'center', 'viewpoint'];
  return {
    places: [
      pair(...lastMatch(link, `!3d(${DECIMAL})!4d(${DECIMAL})`)),
      /\/(?:place|search)\/([^/?]+)/.exec(link)?.[1],
      ...named.map((name) => parameter(link, name)?.replace(/^loc:|\(.*/g, '')),
      pair(viewLat, viewLon),
    ],
    zoom: viewZoom ?? parameter(link, 'z(?:oom)?'),
  };
}

function readOpenStreetMap(link: string): LinkContent {
  const [zoom, lat, lon] = lastMatch(link, `map=([\\d.]+)/(${DECIMAL})/(${DECIMAL})`);
  return {
    places: [
      pair(parameter(link, 'mlat'), parameter(link, 'mlon')),
      pair(parameter(link, 'lat'), parameter(link, 'lon')),
      parameter(link, 'query'),
      pair(lat, lon),
    ],
    zoom: zoom ?? parameter(link, 'zoom'),
  };
}

/** Takes lower-case, percent-decoded text. Null if it is not such a link. */
export function readLink(link: string): LinkContent | null {
  if (link.startsWith('geo:')) return readGeo(link);
  if (GOOGLE.test(link)) return readGoogle(link);
  return OPENSTREETMAP.test(link) ? readOpenStreetMap(link) : null;
}
