/** Keeps count of what hides the map: panels along its edges, and the keyboard. */
import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import { Dimensions } from 'react-native';
import { createStore } from 'zustand';

import { NO_INSETS, type Edge, type Insets, type Size, type Viewport } from '@/core/camera/camera';
import { paddingFor } from '@/core/camera/padding';
import type { Release } from '@/services/store';

import { watchKeyboard } from './keyboard';

/** One drawer leaves a frame or two before the next has its height; the map sees one change. */
const SETTLE_MS = 50;

export function createCovers(onChange: () => void) {
  const covered = createStore<Insets>(() => NO_INSETS);
  const claims = new Set<{ edge: Edge; sizePx: number }>();
  const { width, height } = Dimensions.get('window');
  let size: Size = { width, height };
  let keyboardTopPx = Infinity;
  let keyboardPx = 0;
  let visible = true;

  const settle = debounce(() => {
    // Another tab's keyboard hides no map, and the map's own panels are about to come back.
    if (!visible) return;
    const next = { ...NO_INSETS };
    for (const { edge, sizePx } of claims) next[edge] = Math.max(next[edge], sizePx);
    const nextKeyboardPx = Math.max(0, size.height - keyboardTopPx);
    if (isEqual(next, covered.getState()) && nextKeyboardPx === keyboardPx) return;
    keyboardPx = nextKeyboardPx;
    covered.setState(next);
    onChange();
  }, SETTLE_MS);

  watchKeyboard((topPx) => {
    keyboardTopPx = topPx;
    settle();
  });

  return {
    covered,
    viewport(lowCentre = false): Viewport {
      const panels = covered.getState();
      const hidden = { ...panels, bottom: Math.max(panels.bottom, keyboardPx) };
      return { ...size, padding: paddingFor(hidden, size, lowCentre) };
    },
    claim(edge: Edge, sizePx: number): Release {
      const claim = { edge, sizePx };
      claims.add(claim);
      settle();
      return () => {
        claims.delete(claim);
        settle();
      };
    },
    resize(next: Size): void {
      if (next.width <= 0 || next.height <= 0 || isEqual(next, size)) return;
      size = next;
      onChange();
    },
    setVisible(next: boolean): void {
      visible = next;
      settle();
    },
  };
}
