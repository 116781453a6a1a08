/** Draws the app's icons into assets/. Run it with tsx after changing the design. */
import sharp from 'sharp';

import { colors } from '@/style/tokens';

const MARK = `
  <g fill="none" stroke="${colors.onAccent}" stroke-linecap="round">
    <circle r="300" stroke-width="36"/>
    <g stroke-width="18" opacity=".45">
      <ellipse rx="150" ry="300"/><path d="M-300 0H300M-250-160H250M-250 160H250"/>
    </g>
  </g>
  <path d="M0-190 140 150 0 80-140 150Z" transform="rotate(35)" fill="${colors.onAccent}"
    stroke="${colors.accent}" stroke-width="56" stroke-linejoin="round" paint-order="stroke"/>`;

const ground = (cornerPx: number) =>
  `<rect x="-512" y="-512" width="1024" height="1024" rx="${cornerPx}" fill="${colors.accent}"/>`;

function draw(name: string, sizePx: number, body: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${body}</svg>`;
  return sharp(Buffer.from(svg)).resize(sizePx).png({ palette: true }).toFile(`assets/${name}.png`);
}

void draw('icon', 1024, `${ground(0)}<g transform="scale(1.15)">${MARK}</g>`);
// Android crops an adaptive icon to as little as its middle 61%.
void draw('adaptive-icon', 1024, `<g transform="scale(.85)">${MARK}</g>`);
void draw('favicon', 64, `${ground(220)}<g transform="scale(1.3)">${MARK}</g>`);
