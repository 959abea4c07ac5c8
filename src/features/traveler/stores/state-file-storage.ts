import * as v from "valibot";
import type { PersistStorage } from "zustand/middleware";

import {
  STATE_FORMAT_VERSION,
  TravelerStateSchema,
  type TravelerState,
} from "@/features/traveler/lib/traveler-state";
import { moveDurableFile, readDurableFile, writeDurableFile } from "@/services/durable-file";
import type { Services } from "@/services/services";

const StateFileSchema = v.object({
  version: v.literal(STATE_FORMAT_VERSION),
  state: TravelerStateSchema,
});

export interface StorageStatus {
  /** The saved file could not be read at start-up. It is kept under another name. */
  hasReadFailed: boolean;
  /** The latest change is in memory only. */
  hasWriteFailed: boolean;
}

/** The JSON file behind the traveler store. It reports failures to `onStatusChange` and never throws. */
export function createStateFileStorage(
  { fileStorage, cryptoProvider }: Services,
  onStatusChange: (status: Partial<StorageStatus>) => void,
): PersistStorage<TravelerState> {
  let hasUnreadableFile = false;

  function preserveUnreadableFile(fileName: string): void {
    moveDurableFile(fileStorage, fileName, `${fileName}.unreadable-${cryptoProvider.createUuid()}`);
    hasUnreadableFile = false;
  }

  return {
    async getItem(fileName) {
      try {
        const text = await readDurableFile(fileStorage, fileName);
        return text === null ? null : v.parse(StateFileSchema, JSON.parse(text));
      } catch {
        hasUnreadableFile = true;
        onStatusChange({ hasReadFailed: true });
        return null;
      }
    },
    setItem(fileName, stateFile) {
      try {
        if (hasUnreadableFile) preserveUnreadableFile(fileName);
        writeDurableFile(fileStorage, fileName, JSON.stringify(stateFile));
        onStatusChange({ hasWriteFailed: false });
      } catch {
        // Each write contains the whole state, so the next change is the retry.
        onStatusChange({ hasWriteFailed: true });
      }
    },
    removeItem() {
      // Required by PersistStorage. The app never deletes the file.
    },
  };
}
