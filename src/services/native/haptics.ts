import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticEvent, Haptics } from '../device';

const FEEDBACK_TYPES: Record<HapticEvent, HapticFeedbackTypes> = {
  shutter: HapticFeedbackTypes.impactMedium,
  stone: HapticFeedbackTypes.impactLight,
  // The phone is on a stand over the board, and a stronger pulse would shake it.
  move: HapticFeedbackTypes.soft,
};

export const haptics: Haptics = {
  trigger: event => trigger(FEEDBACK_TYPES[event]),
};
