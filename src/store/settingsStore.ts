import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../services/persistence';
import { createValueRepository } from '../storage/valueRepository';
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '../types/settings';
import { createSerialQueue } from './serialQueue';

export interface SettingsState {
  settings: Settings;
  loadSettings(): Promise<void>;
  /** Applies `changes` at once; reverts them and rejects when the write fails. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(
  storage: KeyValueStorage,
): StoreApi<SettingsState> {
  const repository = createValueRepository(storage, 'settings', settingsSchema);
  const enqueue = createSerialQueue();
  let savedSettings = DEFAULT_SETTINGS;
  const pendingChanges: Array<Partial<Settings>> = [];

  return createStore<SettingsState>(set => {
    function publishSettings(): void {
      set({ settings: Object.assign({}, savedSettings, ...pendingChanges) });
    }

    return {
      settings: DEFAULT_SETTINGS,

      loadSettings: () =>
        enqueue(async () => {
          savedSettings = (await repository.loadValue()) ?? DEFAULT_SETTINGS;
          publishSettings();
        }),

      updateSettings(changes) {
        pendingChanges.push(changes);
        publishSettings();
        return enqueue(async () => {
          try {
            const settings = { ...savedSettings, ...changes };
            await repository.saveValue(settings);
            savedSettings = settings;
          } finally {
            pendingChanges.shift();
            publishSettings();
          }
        });
      },
    };
  });
}
