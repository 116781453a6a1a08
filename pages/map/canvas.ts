/** A square canvas in ordinary memory, since whatever is drawn on it is read straight back. */
export function createCanvas(pixels: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width: pixels, height: pixels });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no memory left for a canvas.');
  return context;
}
