/** The globe's three pictures, made from NASA's Blue Marble and a height map of the earth. */
import clamp from 'lodash/clamp';
import sharp, { type Sharp } from 'sharp';

import type { Embedded } from '@/pages/map/embedded';
import { packageFile } from '@/server/regions/packageFile';

type Rgb = readonly [number, number, number];

const WIDTH = 2048;
const HEIGHT = 1024;

const FOREST: Rgb = [186, 221, 164];
const GRASS: Rgb = [216, 234, 192];
const STEPPE: Rgb = [238, 238, 208];
const DESERT: Rgb = [250, 240, 205];
const ICE: Rgb = [253, 253, 253];
const UPLAND: Rgb = [214, 190, 148];
const SUMMIT: Rgb = [240, 234, 226];

const source = (file: string) => sharp(packageFile('three-globe', `example/img/${file}`));
const pixelsOf = (image: Sharp) => image.resize(WIDTH, HEIGHT).removeAlpha().raw().toBuffer();
const share = (value: number, from: number, to: number) =>
  clamp((value - from) / (to - from), 0, 1);
const mix = (from: Rgb, to: Rgb, amount: number): Rgb => [
  from[0] + (to[0] - from[0]) * amount,
  from[1] + (to[1] - from[1]) * amount,
  from[2] + (to[2] - from[2]) * amount,
];

async function dataUrl(image: Sharp, quality: number): Promise<string> {
  return `data:image/jpeg;base64,${(await image.jpeg({ quality }).toBuffer()).toString('base64')}`;
}

function paint(colorAt: (index: number) => Rgb): Sharp {
  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT * 3);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    const color = colorAt(index);
    pixels[3 * index] = color[0];
    pixels[3 * index + 1] = color[1];
    pixels[3 * index + 2] = color[2];
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } });
}

/** The pastel for a colour seen from space, where redder is drier and bluer is snow or water. */
function pastel(red: number, green: number, blue: number): Rgb {
  // The map draws the sea over this, so it matters only along the coast.
  if (blue > red + 12 && blue < 170) return GRASS;
  const lush = mix(FOREST, GRASS, share(red - 0.35 * green, 12, 48));
  const dry = mix(mix(lush, STEPPE, share(red, 80, 130)), DESERT, share(red, 125, 190));
  return mix(dry, ICE, share(blue, 150, 230));
}

export async function makeEarthImages(): Promise<Embedded['images']> {
  const [photo, heights] = await Promise.all([
    pixelsOf(source('earth-blue-marble.jpg')),
    pixelsOf(source('earth-topology.png').toColourspace('b-w')),
  ]);
  const coverAt = (index: number) =>
    pastel(photo[3 * index] ?? 0, photo[3 * index + 1] ?? 0, photo[3 * index + 2] ?? 0);

  function reliefAt(index: number): Rgb {
    const height = heights[index] ?? 0;
    const cover = coverAt(index);
    const high = mix(UPLAND, SUMMIT, share(height, 120, 230));
    const tinted = mix(cover, high, cover[2] > 245 ? 0 : 0.85 * share(height, 12, 100));
    // Lit from the north-west, as maps are.
    const rise = (heights[index + WIDTH + 1] ?? height) - (heights[index - WIDTH - 1] ?? height);
    const light = Math.tanh(rise / 24);
    return light > 0 ? mix(tinted, ICE, 0.5 * light) : mix(tinted, [96, 98, 92], -0.55 * light);
  }

  const [satellite, landcover, relief] = await Promise.all([
    // The photograph's oceans are nearly black, which would vanish against space.
    dataUrl(source('earth-blue-marble.jpg').gamma(1, 1.35).linear([1, 1, 0.94], [0, 2, 12]), 74),
    dataUrl(paint(coverAt).blur(1.2), 88),
    dataUrl(paint(reliefAt), 85),
  ]);
  return { satellite, landcover, relief };
}
