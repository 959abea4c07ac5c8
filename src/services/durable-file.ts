import type { FileStorage } from "./file-storage";

/** Replaces `fileName` so that an interruption at any point leaves the old or the new text. */
export function writeDurableFile(fileStorage: FileStorage, fileName: string, text: string): void {
  completeInterruptedMove(fileStorage, fileName);
  fileStorage.writeText(getTemporaryName(fileName), text);
  fileStorage.moveFile(getTemporaryName(fileName), fileName);
}

/** Reads a file written by `writeDurableFile`. Resolves to null if there is none. */
export async function readDurableFile(
  fileStorage: FileStorage,
  fileName: string,
): Promise<string | null> {
  const storedName = findDurableFile(fileStorage, fileName);
  return storedName === undefined ? null : fileStorage.readText(storedName);
}

/** Returns the name under which the text is stored: the temporary one after an interrupted move. */
export function findDurableFile(fileStorage: FileStorage, fileName: string): string | undefined {
  return [fileName, getTemporaryName(fileName)].find((name) => fileStorage.hasFile(name));
}

// After an interrupted move the temporary file is the only copy, so it must not be truncated.
function completeInterruptedMove(fileStorage: FileStorage, fileName: string): void {
  if (findDurableFile(fileStorage, fileName) === getTemporaryName(fileName)) {
    fileStorage.moveFile(getTemporaryName(fileName), fileName);
  }
}

function getTemporaryName(fileName: string): string {
  return `${fileName}.tmp`;
}
