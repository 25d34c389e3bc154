import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { AppServices } from '../services';
import {
  createPhotoRepository,
  type PhotoRepository,
} from '../storage/photoRepository';
import {
  createRecordRepository,
  type RecordRepository,
} from '../storage/recordRepository';
import {
  createEntitlementStore,
  type EntitlementState,
} from './entitlementStore';
import { createLibraryStore, type LibraryState } from './libraryStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createToastStore, type ToastState } from './toastStore';

/** The services, repositories and stores of one app instance. */
export interface AppScope {
  services: AppServices;
  records: RecordRepository;
  photos: PhotoRepository;
  entitlementStore: StoreApi<EntitlementState>;
  libraryStore: StoreApi<LibraryState>;
  settingsStore: StoreApi<SettingsState>;
  toastStore: StoreApi<ToastState>;
}

export function createAppScope(services: AppServices): AppScope {
  const { clock, keyValueStorage } = services;
  const records = createRecordRepository(keyValueStorage);
  const photos = createPhotoRepository(services);
  return {
    services,
    records,
    photos,
    entitlementStore: createEntitlementStore(keyValueStorage),
    libraryStore: createLibraryStore({ records, photos, clock }),
    settingsStore: createSettingsStore(keyValueStorage),
    toastStore: createToastStore(),
  };
}

export const AppScopeContext = createContext<AppScope | null>(null);

export function useAppScope(): AppScope {
  const scope = useContext(AppScopeContext);
  if (scope === null) {
    throw new Error('useAppScope requires an AppScopeContext provider');
  }
  return scope;
}

export function useServices(): AppServices {
  return useAppScope().services;
}

export function useEntitlementStore<T>(
  selector: (state: EntitlementState) => T,
): T {
  return useStore(useAppScope().entitlementStore, selector);
}

export function useLibraryStore<T>(selector: (state: LibraryState) => T): T {
  return useStore(useAppScope().libraryStore, selector);
}

export function useSettingsStore<T>(selector: (state: SettingsState) => T): T {
  return useStore(useAppScope().settingsStore, selector);
}

export function useToastStore<T>(selector: (state: ToastState) => T): T {
  return useStore(useAppScope().toastStore, selector);
}
