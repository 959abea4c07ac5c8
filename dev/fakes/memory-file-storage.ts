import type { FileStorage } from "@/services/file-storage";

export interface MemoryFileStorage extends FileStorage {
  files: Map<string, string>;
}

export function createMemoryFileStorage(): MemoryFileStorage {
  const files = new Map<string, string>();

  function getText(fileName: string): string {
    const text = files.get(fileName);
    if (text === undefined) throw new Error(`file "${fileName}" does not exist`);
    return text;
  }

  return {
    files,
    hasFile: (fileName) => files.has(fileName),
    readText: async (fileName) => getText(fileName),
    writeText: (fileName, text) => void files.set(fileName, text),
    moveFile(sourceName, targetName) {
      files.set(targetName, getText(sourceName));
      files.delete(sourceName);
    },
  };
}
