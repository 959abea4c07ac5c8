import type { FileStorage } from "@/services/file-storage";

function getText(fileName: string): string {
  const text = localStorage.getItem(fileName);
  if (text === null) throw new Error(`localStorage has no item "${fileName}"`);
  return text;
}

/** Keeps each file in localStorage, so that a page reload behaves like an app restart. */
export const localFileStorage: FileStorage = {
  hasFile: (fileName) => localStorage.getItem(fileName) !== null,
  readText: async (fileName) => getText(fileName),
  writeText: (fileName, text) => localStorage.setItem(fileName, text),
  moveFile(sourceName, targetName) {
    const text = getText(sourceName);
    localStorage.removeItem(sourceName);
    localStorage.setItem(targetName, text);
  },
};
