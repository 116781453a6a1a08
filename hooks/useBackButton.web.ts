import { useEffect, useEffectEvent } from 'react';

const takers: symbol[] = [];

/** In a browser, Escape is the back button. The latest taker wins, and a dialog comes first. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const handle = useEffectEvent(() => onBack?.());
  const taken = onBack !== undefined;
  useEffect(() => {
    if (!taken) return;
    const taker = Symbol();
    // Dialogs close on the key's release, so one that this opens must not see it.
    function onKeyUp(event: KeyboardEvent) {
      if (event.key !== 'Escape' || takers.at(-1) !== taker) return;
      if (document.querySelector('[aria-modal]')) return;
      event.stopImmediatePropagation();
      handle();
    }
    // After a click on the map, the keys go to its frame.
    const frames = Array.from(
      document.querySelectorAll('iframe'),
      (frame) => frame.contentDocument,
    );
    const listening = new AbortController();
    for (const target of [document, ...frames]) {
      target?.addEventListener('keyup', onKeyUp, { capture: true, signal: listening.signal });
    }
    takers.push(taker);
    return () => {
      listening.abort();
      takers.splice(takers.indexOf(taker), 1);
    };
  }, [taken]);
}
