import { File, Paths } from "expo-file-system";

import type { FileStorage } from "@/services/file-storage";

function openFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export const fileStorage: FileStorage = {
  hasFile: (fileName) => openFile(fileName).exists,
  readText: (fileName) => openFile(fileName).text(),
  writeText: (fileName, text) => openFile(fileName).write(text),
  moveFile: (sourceName, targetName) =>
    openFile(sourceName).moveSync(openFile(targetName), { overwrite: true }),
};
