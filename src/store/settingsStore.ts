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

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      savedSettings = (await repository.loadValue()) ?? DEFAULT_SETTINGS;
      set({ settings: savedSettings });
    },

    updateSettings(changes) {
      set({ settings: { ...get().settings, ...changes } });
      return enqueue(async () => {
        const { settings } = get();
        try {
          await repository.saveValue(settings);
          savedSettings = settings;
        } catch (error) {
          set({ settings: savedSettings });
          throw error;
        }
      });
    },
  }));
}
