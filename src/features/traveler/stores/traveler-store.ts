import { createContext } from "react";
import { createStore, useStore, type StoreApi } from "zustand";
import { persist } from "zustand/middleware";

import {
  createInitialState,
  STATE_FORMAT_VERSION,
  type Settings,
  type TravelerState,
} from "@/features/traveler/lib/traveler-state";
import { resolveLanguage } from "@/lib/localized-text";
import { useRequiredContext } from "@/lib/use-required-context";
import type { Services } from "@/services/services";

import { createStateFileStorage, type StorageStatus } from "./state-file-storage";

export const STATE_FILE_NAME = "traveler-state.json";

/** Every `setState` writes the state file before it returns. */
export interface TravelerStore extends StoreApi<TravelerState> {
  storageStatus: StoreApi<StorageStatus>;
}

/** Resolves only after the state file has been read, so that no caller can write before that. */
export async function loadTravelerStore(services: Services): Promise<TravelerStore> {
  const initialState = createInitialState(
    resolveLanguage(services.localeProvider.getLanguageCode()),
    services.cryptoProvider.createUuid(),
  );
  const storageStatus = createStore<StorageStatus>(() => ({
    hasReadFailed: false,
    hasWriteFailed: false,
  }));
  const store = createStore(
    persist(() => initialState, {
      name: STATE_FILE_NAME,
      version: STATE_FORMAT_VERSION,
      storage: createStateFileStorage(services, storageStatus.setState),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();

  const isNewState = store.getState().settings === initialState.settings;
  if (isNewState) {
    // This saves the new installId. An unreadable file may have held an opt-out, so assume it did.
    updateSettings(store, { usageOptOut: storageStatus.getState().hasReadFailed });
  }
  return { ...store, storageStatus };
}

export function updateSettings(store: StoreApi<TravelerState>, changes: Partial<Settings>): void {
  store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

export const TravelerStoreContext = createContext<TravelerStore | null>(null);

export function useTravelerStore(): TravelerStore {
  return useRequiredContext(TravelerStoreContext, "TravelerStoreContext");
}

/** `selectValue` must return part of the state, not a new object or array. */
export function useTravelerState<Value>(selectValue: (state: TravelerState) => Value): Value {
  return useStore(useTravelerStore(), selectValue);
}

export function useStorageStatus(key: keyof StorageStatus): boolean {
  return useStore(useTravelerStore().storageStatus, (status) => status[key]);
}
