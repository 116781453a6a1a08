/**
 * The globe's tiles, painted on a canvas from the pictures and shapes inside the page. Coasts and
 * borders painted into a picture cost nothing per frame, while as lines they cost most of it.
 */
import type { Position } from 'geojson';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import range from 'lodash/range';

import { latAtMercatorY, mercatorX, mercatorY } from '@/core/map/mercator';
import { unpackShapes } from '@/core/map/packedShapes';
import { createCanvas } from '@/pages/map/canvas';
import { embedded, type EarthImage } from '@/pages/map/embedded';
import { palette } from '@/pages/map/style/palette';

import type { TileAddress } from './tileAddress';

interface Recipe {
  image: EarthImage;
  /** `clear` lets the drawn map's finer coast show through. */
  water?: 'blue' | 'clear';
  borderColor?: string;
}

const RECIPES = {
  standard: { image: 'landcover', water: 'blue', borderColor: palette.border },
  terrain: { image: 'relief', water: 'blue', borderColor: palette.border },
  satellite: { image: 'satellite' },
  hybrid: { image: 'satellite', borderColor: palette.imageryBorder },
  landcover: { image: 'landcover', water: 'clear' },
  relief: { image: 'relief', water: 'clear' },
} satisfies Record<string, Recipe>;
export type Picture = keyof typeof RECIPES;

const TILE_POINTS = 512;
/** Within a strip this thin, Mercator's stretch is even to well under a pixel. */
const STRIP_PIXELS = 8;
const GRATICULE_STEP_DEG = 15;

/** A line on the unit square, with its box. */
interface Outline {
  xs: number[];
  ys: number[];
  box: [left: number, top: number, right: number, bottom: number];
}

function project(line: Position[]): Outline {
  const xs = line.map(([lon = 0]) => mercatorX(lon));
  const ys = line.map(([, lat = 0]) => mercatorY(lat));
  return { xs, ys, box: [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)] };
}

const outlines = once(() => {
  const { land, lakes, borders } = unpackShapes(embedded.shapes);
  const meridians = range(-165, 180, GRATICULE_STEP_DEG).map((lon) => [
    [lon, -80],
    [lon, 80],
  ]);
  const parallels = range(-75, 90, GRATICULE_STEP_DEG).map((lat) => [
    [-180, lat],
    [180, lat],
  ]);
  return {
    shores: [...land, ...lakes].flat().map(project),
    borders: borders.map(project),
    graticule: [...meridians, ...parallels].map(project),
  };
});

const loadImage = memoize(async (name: EarthImage) =>
  createImageBitmap(await (await fetch(embedded.images[name])).blob()),
);

/** Leaves out the lines that miss the tile, and points less than a pixel apart. */
function trace(lines: Outline[], { z, x, y }: TileAddress, pixels: number): Path2D {
  const path = new Path2D();
  const tiles = 2 ** z;
  for (const { xs, ys, box } of lines) {
    if (
      box[0] * tiles > x + 1 ||
      box[2] * tiles < x ||
      box[1] * tiles > y + 1 ||
      box[3] * tiles < y
    )
      continue;
    let [lastX, lastY] = [Infinity, Infinity];
    xs.forEach((worldX, index) => {
      const pixelX = (worldX * tiles - x) * pixels;
      const pixelY = ((ys[index] ?? 0) * tiles - y) * pixels;
      if (Math.abs(pixelX - lastX) + Math.abs(pixelY - lastY) < 1 && index < xs.length - 1) return;
      if (index === 0) path.moveTo(pixelX, pixelY);
      else path.lineTo(pixelX, pixelY);
      [lastX, lastY] = [pixelX, pixelY];
    });
  }
  return path;
}

function reproject(
  image: ImageBitmap,
  context: CanvasRenderingContext2D,
  { z, x, y }: TileAddress,
) {
  const pixels = context.canvas.width;
  const tiles = 2 ** z;
  const rowAt = (pixelY: number) =>
    (0.5 - latAtMercatorY((y + pixelY / pixels) / tiles) / 180) * image.height;
  const width = image.width / tiles;
  context.imageSmoothingQuality = 'medium';
  for (let top = 0; top < pixels; top += STRIP_PIXELS) {
    const height = rowAt(top + STRIP_PIXELS) - rowAt(top);
    context.drawImage(image, x * width, rowAt(top), width, height, 0, top, pixels, STRIP_PIXELS);
  }
}

export async function paintTile(picture: Picture, address: TileAddress): Promise<ImageBitmap> {
  const { image, water, borderColor }: Recipe = RECIPES[picture];
  const photo = await loadImage(image);
  // The one tile of zoom 0 is enlarged most, when the globe is turned to a pole.
  const sharpness = address.z === 0 || devicePixelRatio > 1 ? 2 : 1;
  const pixels = TILE_POINTS * sharpness;
  const context = createCanvas(pixels);
  reproject(photo, context, address);

  function stroke(lines: Outline[], color: string, widthPoints: number) {
    context.strokeStyle = color;
    context.lineWidth = widthPoints * sharpness;
    context.lineJoin = 'bevel';
    context.stroke(trace(lines, address, pixels));
  }
  if (borderColor) stroke(outlines().borders, borderColor, Math.min(0.8, 0.25 + 0.2 * address.z));
  if (water) {
    const sea = trace(outlines().shores, address, pixels);
    sea.rect(0, 0, pixels, pixels);
    context.globalCompositeOperation = water === 'clear' ? 'destination-out' : 'source-over';
    context.fillStyle = palette.water;
    context.fill(sea, 'evenodd');
    if (water === 'blue' && address.z < 3) stroke(outlines().graticule, palette.graticule, 0.5);
  }
  return createImageBitmap(context.canvas);
}
