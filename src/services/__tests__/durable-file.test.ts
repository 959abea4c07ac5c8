import { readDurableFile, writeDurableFile } from "@/services/durable-file";
import {
  createFaultyFileStorage,
  FAULT_POINTS,
  type FaultyFileStorage,
} from "@dev/fakes/faulty-file-storage";

const FILE_NAME = "file";

function interruptWrite(storage: FaultyFileStorage, text: string, pointIndex: number) {
  storage.injectFault(pointIndex);
  expect(() => writeDurableFile(storage, FILE_NAME, text)).toThrow("injected I/O fault");
}

it("reads null when nothing was written", async () => {
  expect(await readDurableFile(createFaultyFileStorage(), FILE_NAME)).toBeNull();
});

it("leaves only the named file after a complete write", () => {
  const storage = createFaultyFileStorage();

  writeDurableFile(storage, FILE_NAME, "text");

  expect([...storage.files]).toEqual([[FILE_NAME, "text"]]);
});

it("has no fault point beyond those in FAULT_POINTS", () => {
  const storage = createFaultyFileStorage();

  storage.injectFault(FAULT_POINTS.length);

  expect(() => writeDurableFile(storage, FILE_NAME, "text")).not.toThrow();
});

describe.each(FAULT_POINTS)("a write that stops $description", ({ pointIndex }) => {
  function createInterruptedStorage() {
    const storage = createFaultyFileStorage();
    writeDurableFile(storage, FILE_NAME, "first");
    interruptWrite(storage, "second", pointIndex);
    return storage;
  }

  it("leaves the old or the new text", async () => {
    const text = await readDurableFile(createInterruptedStorage(), FILE_NAME);

    expect(["first", "second"]).toContain(text);
  });

  it("leaves no text or the whole text if it was the first write", async () => {
    const storage = createFaultyFileStorage();

    interruptWrite(storage, "first", pointIndex);

    expect([null, "first"]).toContain(await readDurableFile(storage, FILE_NAME));
  });

  it("is cleaned up by the next write", () => {
    const storage = createInterruptedStorage();

    writeDurableFile(storage, FILE_NAME, "third");

    expect([...storage.files]).toEqual([[FILE_NAME, "third"]]);
  });

  it.each(FAULT_POINTS)("survives a next write that stops at point $pointIndex", async (fault) => {
    const storage = createInterruptedStorage();
    const survivingText = await readDurableFile(storage, FILE_NAME);

    interruptWrite(storage, "third", fault.pointIndex);

    expect([survivingText, "third"]).toContain(await readDurableFile(storage, FILE_NAME));
  });
});
