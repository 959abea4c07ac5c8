import { createContentIndex } from "@/features/content/lib/content-index";
import type { StuckScenario } from "@/features/content/schema";
import { getRecoveryContext } from "@/features/recovery/lib/recovery-context";
import type { Journey } from "@/features/traveler/lib/traveler-state";
import { buildStuckScenario } from "@dev/factories/content";
import { buildTransferBundle, TRANSFER_STEP_INDEX } from "@dev/factories/recovery";
import { buildActiveJourney, buildEndedJourney } from "@dev/factories/traveler";
import { DEFAULT_NOW } from "@dev/fakes/fake-clock";

const bundle = buildTransferBundle();

function getContext(type: StuckScenario["type"], journey: Journey) {
  const scenario = buildStuckScenario({ type });
  return getRecoveryContext(createContentIndex(bundle), scenario, [journey], new Date(DEFAULT_NOW));
}

describe("getRecoveryContext", () => {
  it("returns the next line and the hub of a transfer", () => {
    const journey = buildActiveJourney({ bundle, stepIndex: TRANSFER_STEP_INDEX.atStation });

    expect(getContext("lost", journey)).toMatchObject({ line: { id: "train" }, hubId: "central" });
  });

  it("ignores a completed journey", () => {
    expect(getContext("lost", buildEndedJourney("completed", { bundle }))).toEqual({});
  });
});

describe("getRecoveryContext for a left item", () => {
  it("returns the line being ridden", () => {
    const journey = buildActiveJourney({ bundle, stepIndex: TRANSFER_STEP_INDEX.onIntercityTrain });

    expect(getContext("left_item", journey).line?.id).toBe("train");
  });

  it("returns the line just left on a transfer", () => {
    const journey = buildActiveJourney({ bundle, stepIndex: TRANSFER_STEP_INDEX.atStation });

    expect(getContext("left_item", journey).line?.id).toBe("express");
  });

  it("returns the first line before any ride", () => {
    expect(getContext("left_item", buildActiveJourney({ bundle })).line?.id).toBe("express");
  });

  it("returns the last line of a journey that was just completed", () => {
    const journey = buildEndedJourney("completed", { bundle });

    expect(getContext("left_item", journey).line?.id).toBe("train");
  });

  it("ignores a journey completed more than a day ago", () => {
    const startedAt = new Date("2027-01-12T12:00:00+09:00");
    const journey = buildEndedJourney("completed", { bundle, startedAt });

    expect(getContext("left_item", journey).line).toBeUndefined();
  });

  it("ignores an abandoned journey", () => {
    const journey = buildEndedJourney("abandoned", { bundle });

    expect(getContext("left_item", journey).line).toBeUndefined();
  });
});
