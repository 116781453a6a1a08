/**
 * The links, as a ring of arrows that turns with the view. Pannellum's own hot spots would be out
 * of sight on a narrow screen whenever the view faces a house.
 */
import type { Pano } from '@/core/api/replies';
import { compassPoint, toRadians } from '@/core/geo/angles';
import { colors } from '@/style/tokens';

const RING_RADIUS_PX = 68;
const ARROW = `<svg viewBox="0 0 24 24" aria-hidden="true"><path fill="currentColor"
  d="M12 2 3.5 12H9.5v9h5v-9h6z"/></svg>`;

export function createArrows(onStep: (panoId: string) => void) {
  const ring = document.createElement('div');
  ring.className = 'arrows';
  let arrows: { button: HTMLElement; heading: number }[] = [];

  return {
    element: ring,
    setLinks(links: Pano['links']) {
      const hadFocus = ring.contains(document.activeElement);
      arrows = links.map(({ panoId, heading }) => {
        const button = document.createElement('button');
        button.innerHTML = ARROW;
        button.setAttribute('aria-label', `Move ${compassPoint(heading)}`);
        Object.assign(button.style, { color: colors.accent, background: colors.card });
        button.onclick = () => onStep(panoId);
        return { button, heading };
      });
      const focusedLabel = document.activeElement?.getAttribute('aria-label');
      ring.replaceChildren(...arrows.map(({ button }) => button));
      // Someone walking by keyboard carries on the same way.
      if (hadFocus) ring.querySelector<HTMLElement>(`[aria-label="${focusedLabel}"]`)?.focus();
    },
    face(viewDeg: number) {
      for (const { button, heading } of arrows) {
        const turn = toRadians(heading - viewDeg);
        button.style.transform = `rotate(${turn}rad) translateY(${-RING_RADIUS_PX}px)`;
      }
    },
  };
}
