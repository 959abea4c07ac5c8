import { createContentIndex } from "@/features/content/lib/content-index";
import { findLinkSource, findPrimarySource } from "@/features/content/lib/sources";
import type { Source } from "@/features/content/schema";
import { buildBundle, buildSource } from "@dev/factories/content";

function indexSources(sources: Source[]) {
  return createContentIndex(buildBundle({ sources }));
}

describe("findLinkSource", () => {
  const source = buildSource({ url: "https://example.com/book" });

  it("finds the source that has exactly the URL", () => {
    expect(findLinkSource(indexSources([source]), "https://example.com/book")).toBe(source);
  });

  it.each([
    "https://example.com",
    "https://example.com/book/",
    "https://example.com/book?next=1",
    "https://example.com.example.org/book",
  ])("refuses %s, which only resembles a source", (url) => {
    expect(findLinkSource(indexSources([source]), url)).toBeUndefined();
  });

  it.each(["http://example.com/book", "tel:0", "javascript:void(0)", " https://example.com"])(
    "refuses %p although a source lists it",
    (url) => {
      expect(findLinkSource(indexSources([buildSource({ url })]), url)).toBeUndefined();
    },
  );
});

describe("findPrimarySource", () => {
  const content = indexSources([
    buildSource({ id: "booking", verifiedAt: "2026-01-01", sourceType: "booking" }),
    buildSource({ id: "recent", verifiedAt: "2026-12-01" }),
    buildSource({ id: "oldest", verifiedAt: "2026-01-01" }),
  ]);
  const sourceIds = ["booking", "recent", "oldest"];

  it("returns the evidence that has the entity's date", () => {
    expect(findPrimarySource(content, { sourceIds, verifiedAt: "2026-01-01" })?.id).toBe("oldest");
  });

  it("returns the first evidence when none has that date", () => {
    expect(findPrimarySource(content, { sourceIds, verifiedAt: "2026-06-01" })?.id).toBe("recent");
  });

  it("never returns a booking site", () => {
    const entity = { sourceIds: ["booking"], verifiedAt: "2026-01-01" };

    expect(findPrimarySource(content, entity)).toBeUndefined();
  });
});
