/** Makes a trip heard and felt. */
import { speak, stop } from 'expo-speech';

import { arrivalPrompt, nextPrompt, type Prompt } from '@/core/guidance/prompts';
import type { Following, GuidanceState } from '@/core/guidance/state';
import type { Units } from '@/core/model/settings';
import { haptics } from '@/services/haptics';

export const hush = (): void => void stop().catch(() => undefined);

interface Options {
  units: () => Units;
  muted: () => boolean;
}

/** Traffic was slower in the tunnel than before it, so turns already called are still to come. */
const estimateRanAhead = (state: Following, before: GuidanceState): boolean =>
  before.status === 'following' &&
  before.signal !== 'good' &&
  before.progress.alongM - state.progress.alongM > state.ground.limits.actM;

/** Returns a listener for one trip's states. Prompts that fall due while muted are not kept. */
export function createAnnouncer({ units, muted }: Options) {
  let last: Prompt | undefined;
  let lastBeforeEstimate: Prompt | undefined;

  function say(text: string, urgent: boolean) {
    // Speech queues, and a turn called after an older sentence would come too late.
    if (urgent) {
      hush();
      haptics.nudge();
    }
    // With an audio session of its own, iOS lowers music for the voice instead of stopping it.
    if (!muted()) speak(text, { language: 'en', useApplicationAudioSession: false });
  }

  return (state: GuidanceState, before: GuidanceState): void => {
    if (state.status === 'arrived') say(arrivalPrompt(state, units()), true);
    if (state.status === 'rerouting' && before.status !== 'rerouting') say('Rerouting', true);
    if (state.status !== 'following') return;

    if (before.status === 'rerouting') last = lastBeforeEstimate = undefined;
    if (estimateRanAhead(state, before)) last = lastBeforeEstimate;
    const placeIsKnown = state.signal === 'good' || state.signal === 'estimated';
    if (!placeIsKnown || state.tracking.offRoute) return;
    const prompt = nextPrompt(state, last, units());
    if (prompt?.text) say(prompt.text, prompt.stage === 'act');
    last = prompt ?? last;
    if (state.signal === 'good') lastBeforeEstimate = last;
  };
}
