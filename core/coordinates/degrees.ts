/** Reads a latitude and a longitude as people write them. Where two readings differ, it gives none. */
import type { LatLon } from '@/core/geo/point';

interface Angle {
  deg: number;
  axis?: keyof LatLon;
}

const NUMBER = String.raw`(\d{1,3}(?:\.\d+)?|\.\d+)`;
// Degrees, then optional minutes and seconds, each set off by its mark, a colon or a space.
const ANGLE = new RegExp(
  String.raw`^([nsew])? ?([+-])? ?${NUMBER}` +
    String.raw`(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER} ?"?| ?')?| ?°)? ?([nsew])?$`,
);

function readAngle(text: string): Angle | null {
  const [, before, sign, degrees, minutes, seconds, after] = ANGLE.exec(text) ?? [];
  const hemisphere = before ?? after;
  if (degrees === undefined || (before && after) || (sign === '-' && hemisphere)) return null;
  if (minutes !== undefined) {
    // Bare numbers in a row are more likely something else, such as a phone number.
    if (!hemisphere && !/[°:]/.test(text)) return null;
    const fractionTooEarly = degrees.includes('.') || (seconds && minutes.includes('.'));
    if (fractionTooEarly || Number(minutes) >= 60 || Number(seconds ?? 0) >= 60) return null;
  }
  const deg = Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  const negative = sign === '-' || hemisphere === 's' || hemisphere === 'w';
  const axis = hemisphere && ('ns'.includes(hemisphere) ? 'lat' : 'lon');
  return { deg: negative ? 0 - deg : deg, axis: axis || undefined };
}

function readPair(firstText: string, secondText: string): LatLon | null {
  const first = readAngle(firstText);
  const second = readAngle(secondText);
  // Both halves name their hemisphere or neither does, and they name different axes.
  if (!first || !second || !first.axis !== !second.axis) return null;
  if (first.axis && first.axis === second.axis) return null;
  return first.axis === 'lon'
    ? { lat: second.deg, lon: first.deg }
    : { lat: first.deg, lon: second.deg };
}

/** Every way to cut the text in two: at a separator, or beside a letter, sign or mark. */
function* halves(text: string): Generator<[string, string]> {
  for (let cut = 1; cut < text.length; cut++) {
    const around = text.slice(cut - 1, cut + 1);
    if (/^[,;/ ]|^[nsew°'"]|[nsew+]$/.test(around)) {
      yield [text.slice(0, cut).replace(/ ?[,;/]? ?$/, ''), text.slice(cut).trim()];
    }
  }
}

const withDecimalPoints = (half: string) => half.replace(/(\d),(\d)/, '$1.$2');

/** Takes lower-case text with plain marks and single spaces. The range is not checked. */
export function readDegrees(text: string): LatLon | null {
  // "10,20" may be one number with a decimal comma, and "12/31" a date.
  if (/^[+-]?\d+[,/]\d+$/.test(text)) return null;
  const commasAreDecimal = !text.includes('.');
  const readings = [...halves(text)].flatMap(([first, second]) => {
    const reading = commasAreDecimal
      ? readPair(withDecimalPoints(first), withDecimalPoints(second))
      : readPair(first, second);
    return reading ? [reading] : [];
  });
  const [chosen] = readings;
  return chosen && readings.every(({ lat, lon }) => lat === chosen.lat && lon === chosen.lon)
    ? chosen
    : null;
}
