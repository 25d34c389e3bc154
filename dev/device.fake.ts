import type {
  HapticEvent,
  Haptics,
  KeepAwake,
  ScreenReader,
} from '../src/services/device';

export interface FakeHaptics extends Haptics {
  events: HapticEvent[];
}

export function createFakeHaptics(): FakeHaptics {
  const events: HapticEvent[] = [];
  return { events, trigger: event => events.push(event) };
}

export function createFakeScreenReader(isEnabled: boolean): ScreenReader {
  return { isEnabled: () => isEnabled, subscribe: () => () => {} };
}

export interface FakeKeepAwake extends KeepAwake {
  isActive(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let isActive = false;
  return {
    isActive: () => isActive,
    activate() {
      isActive = true;
    },
    deactivate() {
      isActive = false;
    },
  };
}
