/** Where follow mode's fixes and ticks come from: the device, or Preview's simulation. */
import isEqual from 'lodash/isEqual';

import { previewFix } from '@/core/guidance/previewFix';
import { RULES } from '@/core/guidance/thresholds';
import type { GuidanceEvent } from '@/core/guidance/state';
import type { Fix } from '@/core/model/fix';
import type { Route } from '@/core/model/route';
import { onForegroundChange } from '@/services/foreground';
import type { LocationSource } from '@/services/location/types';
import type { Release } from '@/services/store';

export const TICK_MS = 1000;

export interface Feed {
  /** The feed's own clock, which never runs backwards. */
  nowMs(): number;
  open(send: (...events: GuidanceEvent[]) => void): Release;
  askForFix(): void;
}

/**
 * Returns a function that lets through only what is news. A watch that starts again opens with the
 * last fix that the system has, however old. A fix's time is the satellites', and may be minutes
 * from the phone's, so its age is judged against that of the fix before it.
 */
function createNewsFilter(): (fix: Fix) => Fix | undefined {
  let last: { fix: Fix; ageMs: number } | undefined;
  return (fix) => {
    const before = last;
    const ageMs = Date.now() - fix.timeMs;
    last = { fix, ageMs };
    // An old position is still the best one to start from, but its speed would set an estimate going.
    if (!before) return ageMs > RULES.silenceMs ? { ...fix, speedMps: 0 } : fix;
    return isEqual(fix, before.fix) || ageMs - before.ageMs > RULES.silenceMs ? undefined : fix;
  };
}

export function deviceFeed(location: LocationSource): Feed {
  let clockMs = Date.now();
  let wallMs = clockMs;
  function nowMs() {
    clockMs += Math.max(0, Date.now() - wallMs);
    wallMs = Date.now();
    return clockMs;
  }

  return {
    nowMs,
    askForFix: () => location.refresh(),
    open(send) {
      const newsOf = createNewsFilter();
      let quietUntilMs = 0;
      function take(fix: Fix | null) {
        const news = fix && newsOf(fix);
        if (news) send({ type: 'fix', fix: { ...news, timeMs: nowMs() } });
      }

      const timer = setInterval(() => {
        if (nowMs() >= quietUntilMs) send({ type: 'tick', nowMs: nowMs() });
      }, TICK_MS);
      const releases = [
        () => clearInterval(timer),
        location.watch('navigate'),
        location.store.subscribe(({ fix }, before) => fix !== before.fix && take(fix)),
        // Time away is no tunnel: on return, wait for a real position before estimating one.
        onForegroundChange((returned) => {
          quietUntilMs = returned ? nowMs() + RULES.silenceMs : Infinity;
          if (returned) location.refresh();
        }),
      ];
      void location.locate().then(take);
      return () => releases.forEach((release) => release());
    },
  };
}

/** `pace` is how many simulated seconds pass in a real one. */
export function previewFeed(route: Route, pace: () => number): Feed {
  const startMs = Date.now();
  let elapsedS = 0;
  const nowMs = () => startMs + elapsedS * 1000;
  const fixNow = (): GuidanceEvent => ({
    type: 'fix',
    fix: { ...previewFix(route, elapsedS), timeMs: nowMs() },
  });

  function nextFix() {
    elapsedS++;
    return fixNow();
  }

  return {
    nowMs,
    askForFix() {},
    open(send) {
      // One fix per simulated second at any speed, as a phone would report them.
      const timer = setInterval(() => {
        send(...Array.from({ length: pace() }, nextFix));
      }, TICK_MS);
      send(fixNow());
      return () => clearInterval(timer);
    },
  };
}
