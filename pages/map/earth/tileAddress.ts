export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** From a URL that ends in `z/x/y`. */
export function addressOf(url: string): TileAddress {
  const [z = 0, x = 0, y = 0] = url.split('/').slice(-3).map(Number);
  return { z, x, y };
}

export const fillAddress = (template: string, { z, x, y }: TileAddress): string =>
  template.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
