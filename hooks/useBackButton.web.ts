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
    document.addEventListener('keyup', onKeyUp, { capture: true });
    takers.push(taker);
    return () => {
      document.removeEventListener('keyup', onKeyUp, { capture: true });
      takers.splice(takers.indexOf(taker), 1);
    };
  }, [taken]);
}
