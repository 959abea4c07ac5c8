import { createMemoryFileStorage, type MemoryFileStorage } from "./memory-file-storage";

/** The points at which one `writeDurableFile` call can stop, in order. */
export const FAULT_POINTS = [
  "before the temporary file is opened",
  "with the temporary file truncated",
  "before the temporary file is moved",
  "while the temporary file is moved",
  "before the target is deleted",
  "with the target deleted but not replaced",
].map((description, pointIndex) => ({ description, pointIndex }));

export interface FaultyFileStorage extends MemoryFileStorage {
  /** Passes the next `pointIndex` fault points and throws once, leaving the files as they are. */
  injectFault: (pointIndex: number) => void;
  /** Cancels a fault that has not been reached. */
  cancelFault: () => void;
  getFaultCount: () => number;
}

/** Followed by a restart, a fault is an interrupted write. Without one, it is a failed write. */
export function createFaultyFileStorage(): FaultyFileStorage {
  const storage = createMemoryFileStorage();
  let remainingPointCount = Infinity;
  let faultCount = 0;

  function passFaultPoint(): void {
    remainingPointCount -= 1;
    if (remainingPointCount >= 0) return;
    remainingPointCount = Infinity;
    faultCount += 1;
    throw new Error("injected I/O fault");
  }

  return {
    ...storage,
    writeText(fileName, text) {
      passFaultPoint();
      storage.writeText(fileName, text.slice(0, text.length / 2));
      passFaultPoint();
      storage.writeText(fileName, text);
    },
    moveFile(sourceName, targetName) {
      passFaultPoint();
      storage.files.delete(targetName);
      passFaultPoint();
      storage.moveFile(sourceName, targetName);
    },
    injectFault(pointIndex) {
      remainingPointCount = pointIndex;
    },
    cancelFault() {
      remainingPointCount = Infinity;
    },
    getFaultCount: () => faultCount,
  };
}
