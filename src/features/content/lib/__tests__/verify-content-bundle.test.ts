import { MAX_BUNDLE_BYTES } from "@/constants/bundle-limits";
import { verifyContentBundle } from "@/features/content/lib/verify-content-bundle";
import { buildDeeplyNestedText, serializeBundle } from "@dev/factories/bundle-update";
import { buildBundle } from "@dev/factories/content";
import { createFakeServices } from "@dev/fakes/create-fake-services";

const BUNDLE_TEXT = serializeBundle({ ...buildBundle(), futureField: "original" });

function verifyText(bundleText: string) {
  return verifyContentBundle(bundleText, createFakeServices({}).cryptoProvider.computeSha256);
}

it("accepts a bundle whose checksum matches", async () => {
  await expect(verifyText(BUNDLE_TEXT)).resolves.toHaveProperty("bundle.version", "2027.01.1");
});

it("accepts the same bundle with other whitespace", async () => {
  const indentedText = JSON.stringify(JSON.parse(BUNDLE_TEXT), null, 2);

  await expect(verifyText(indentedText)).resolves.toHaveProperty("bundle.version", "2027.01.1");
});

it.each([
  ["a fare", "4000", "4001"],
  ["a Korean text", "명동", "명둥"],
  ["a key that the app ignores", "original", "changed"],
])("rejects a change to %s", async (_description, originalText, changedText) => {
  await expect(verifyText(BUNDLE_TEXT.replace(originalText, changedText))).rejects.toMatchObject({
    code: "checksum_mismatch",
  });
});

it("rejects a text over the size limit", async () => {
  await expect(verifyText(BUNDLE_TEXT.padEnd(MAX_BUNDLE_BYTES + 1))).rejects.toMatchObject({
    code: "oversized",
  });
});

it("rejects very deep nesting", async () => {
  await expect(verifyText(buildDeeplyNestedText())).rejects.toThrow();
});
