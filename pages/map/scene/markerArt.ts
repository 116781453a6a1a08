/** The markers' elements. Names and texts are set as text, never as markup. */
import type { MapLabel, MapPin } from '@/core/map/scene';
import { ARROW_PATH, CONE_PATH, halo } from '@/style/mapScene';
import { colors } from '@/style/tokens';

const PIN_ART: Record<MapPin['shape'], string> = {
  pin: `<ellipse cx="22" cy="42" rx="4" ry="1.5" opacity="0.25"/>
    <path class="raised" d="M22 42C18 34 8.5 26.5 8.5 16.5a13.5 13.5 0 0 1 27 0C35.5 26.5 26 34 22 42Z"
      fill="currentColor" stroke="white" stroke-width="1.5"/>
    <circle cx="22" cy="16.5" r="5" fill="white"/>`,
  result: `<circle class="raised" cx="22" cy="22" r="10" fill="currentColor" stroke="white" stroke-width="2"/>
    <circle cx="22" cy="22" r="3.5" fill="white"/>`,
  origin: `<circle class="raised" cx="22" cy="22" r="9.5" fill="white"/>
    <circle cx="22" cy="22" r="5.5" fill="none" stroke="currentColor" stroke-width="4"/>`,
};

function drawing(tag: string, className: string, size: number, art: string): HTMLElement {
  const element = Object.assign(document.createElement(tag), { className });
  element.innerHTML = `<svg width="${size}" height="${size}" aria-hidden="true">${art}</svg>`;
  return element;
}

export function pinElement({ shape, color, name }: MapPin): HTMLElement {
  const element = drawing('button', `pin pin-${shape}`, 44, PIN_ART[shape]);
  element.style.color = color;
  element.setAttribute('aria-label', name);
  return element;
}

export function labelElement({ text, strong }: MapLabel): HTMLElement {
  const element = Object.assign(document.createElement('button'), {
    className: strong ? 'label strong' : 'label',
  });
  const bubble = Object.assign(document.createElement('span'), { textContent: text });
  element.style.color = strong ? colors.accent : colors.card;
  bubble.style.background = element.style.color;
  bubble.style.color = strong ? colors.onAccent : colors.text;
  element.append(bubble);
  return element;
}

function position(className: string, art: string): HTMLElement {
  const element = drawing('div', className, 72, art);
  element.setAttribute('role', 'img');
  element.setAttribute('aria-label', 'Your position');
  return element;
}

export const dotElement = (): HTMLElement =>
  position(
    'dot',
    `<circle class="raised" cx="36" cy="36" r="9.5" stroke="white" stroke-width="3" fill="${colors.mapAccent}"/>`,
  );

export const coneElement = (): HTMLElement =>
  drawing(
    'div',
    'cone',
    72,
    `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="36" cy="36" r="36">
      <stop offset="0.2" stop-color="${colors.mapAccent}" stop-opacity="0.65"/>
      <stop offset="1" stop-color="${colors.mapAccent}" stop-opacity="0"/>
    </radialGradient>
    <path d="${CONE_PATH}" fill="url(#fade)"/>`,
  );

export function haloElement(): HTMLElement {
  const element = Object.assign(document.createElement('div'), { className: 'halo' });
  element.style.background = halo.fill;
  element.style.borderColor = halo.edge;
  return element;
}

export const travellerElement = (): HTMLElement =>
  position(
    'traveller',
    `<circle cx="36" cy="36" r="34" fill="currentColor" opacity="0.16"/>
    <circle class="raised" cx="36" cy="36" r="20.5" fill="currentColor" stroke="white" stroke-width="3"/>
    <path d="${ARROW_PATH}" fill="white"/>`,
  );
