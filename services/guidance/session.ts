/** Runs the state machine for one trip: feeds it, and does what its state asks for. */
import { guide, needsFreshFix } from '@/core/guidance/machine';
import {
  type Bookmark,
  type GuidanceEvent,
  type GuidanceState,
  IDLE,
  type Rerouting,
  type Trip,
} from '@/core/guidance/state';
import { pointOf } from '@/core/geo/point';
import type { PlacesApi } from '@/services/api/PlacesApi';
import type { Release } from '@/services/store';

import type { Feed } from './feeds';

interface Options {
  trip: Trip;
  bookmark: Bookmark;
  feed: Feed;
  api: PlacesApi;
  onState: (state: GuidanceState) => void;
}

/** Once released it reports nothing more, whatever is still under way. */
export function runSession({ trip, bookmark, feed, api, onState }: Options): Release {
  let state = IDLE;
  let fetching: AbortController | undefined;

  async function reroute({ request }: Rerouting, signal: AbortSignal) {
    const { from, headingDeg } = request;
    const to = pointOf(trip.destination);
    const routes = await api
      .routes({ from, to, mode: trip.mode, headingDeg }, signal)
      .catch(() => null);
    const route = routes?.[0];
    if (route) send({ type: 'rerouted', request, route, nowMs: feed.nowMs() });
    else send({ type: 'rerouteFailed', request, failure: routes ? 'no-route' : 'unreachable' });
  }

  const requestOf = (of: GuidanceState) => (of.status === 'rerouting' ? of.request : undefined);

  function send(...events: GuidanceEvent[]) {
    const before = state;
    state = events.reduce(guide, state);
    if (requestOf(state) !== requestOf(before)) {
      fetching?.abort();
      fetching = new AbortController();
      if (state.status === 'rerouting') void reroute(state, fetching.signal);
    }
    if (state !== before) onState(state);
    // Only on a tick: asking again on each useless answer would spin.
    const ticked = events.some(({ type }) => type === 'tick');
    if (ticked && needsFreshFix(state, feed.nowMs())) feed.askForFix();
  }

  send({ type: 'start', trip, nowMs: feed.nowMs(), ...bookmark });
  const closeFeed = feed.open(send);
  return () => {
    state = IDLE;
    fetching?.abort();
    closeFeed();
  };
}
