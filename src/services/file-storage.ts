/** The app's document directory. Every method throws or rejects on an I/O error. */
export interface FileStorage {
  hasFile: (fileName: string) => boolean;
  readText: (fileName: string) => Promise<string>;
  /** Not atomic: an interruption leaves a truncated file. */
  writeText: (fileName: string, text: string) => void;
  /** Not atomic: it deletes an existing target first, so an interruption leaves only the source. */
  moveFile: (sourceName: string, targetName: string) => void;
}
