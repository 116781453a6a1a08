import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

/** Feedback is a nicety: a phone without a vibrator carries on without it. */
const ignoreFailure = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
  tap: () => ignoreFailure(selectionAsync()),
  /** Something happened that the user may not be looking at, such as a turn coming up. */
  nudge: () => ignoreFailure(impactAsync(ImpactFeedbackStyle.Heavy)),
};
