import type { FileStorage } from "./file-storage";

// A write passes through three names. NAME.tmp may be truncated and is never read. NAME.pending
// is complete and newer than NAME, and is the only copy after an interrupted move.

/** Replaces `fileName` so that an interruption at any point leaves the old or the new text. */
export function writeDurableFile(fileStorage: FileStorage, fileName: string, text: string): void {
  const temporaryName = `${fileName}.tmp`;

  commitPendingFile(fileStorage, fileName);
  fileStorage.writeText(temporaryName, text);
  fileStorage.moveFile(temporaryName, getPendingName(fileName));
  commitPendingFile(fileStorage, fileName);
}

/** Reads a file written by `writeDurableFile`. Resolves to null if there is none. */
export async function readDurableFile(
  fileStorage: FileStorage,
  fileName: string,
): Promise<string | null> {
  const storedName = [getPendingName(fileName), fileName].find((name) => fileStorage.hasFile(name));
  return storedName === undefined ? null : fileStorage.readText(storedName);
}

/** Moves the text that `readDurableFile` would return, if any, to `targetName`. */
export function moveDurableFile(
  fileStorage: FileStorage,
  fileName: string,
  targetName: string,
): void {
  commitPendingFile(fileStorage, fileName);
  if (fileStorage.hasFile(fileName)) fileStorage.moveFile(fileName, targetName);
}

function commitPendingFile(fileStorage: FileStorage, fileName: string): void {
  const pendingName = getPendingName(fileName);
  if (fileStorage.hasFile(pendingName)) fileStorage.moveFile(pendingName, fileName);
}

function getPendingName(fileName: string): string {
  return `${fileName}.pending`;
}
