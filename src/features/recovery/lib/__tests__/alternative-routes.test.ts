import { createContentIndex } from "@/features/content/lib/content-index";
import type { ContentBundle, TransitLine } from "@/features/content/schema";
import { findAlternativeRoutes } from "@/features/recovery/lib/alternative-routes";
import { findFailedLine, type Disruption } from "@/features/recovery/lib/failed-line";
import { buildBundle, buildRoute } from "@dev/factories/content";
import { buildTransferBundle, removeRoutes, TRANSFER_STEP_INDEX } from "@dev/factories/recovery";
import { buildActiveJourney } from "@dev/factories/traveler";

const { atAirport, onAirportTrain, atStation, onIntercityTrain } = TRANSFER_STEP_INDEX;
const transferBundle = buildTransferBundle();

function buildDisruption(type: Disruption["type"], stepIndex: number): Disruption {
  return { type, journey: buildActiveJourney({ bundle: transferBundle, stepIndex }) };
}

function findRouteIds(bundle: ContentBundle, disruption: Disruption) {
  return findAlternativeRoutes(createContentIndex(bundle), disruption).map((route) => route.id);
}

describe("findFailedLine", () => {
  it("returns the line that the step leads to", () => {
    expect(findFailedLine(buildDisruption("missed_last_bus", atAirport))?.id).toBe("express");
  });

  it("returns the next line during a ride", () => {
    expect(findFailedLine(buildDisruption("sold_out", onAirportTrain))?.id).toBe("train");
  });

  it("returns the upcoming line of the selected mode", () => {
    const disruption = buildDisruption("sold_out", atAirport);

    expect(findFailedLine({ ...disruption, selectedMode: "train" })?.id).toBe("train");
  });

  it("skips a subway, which cannot sell out", () => {
    const transitLines = transferBundle.transitLines.map((line): TransitLine =>
      line.id === "express" ? { ...line, mode: "subway" } : line,
    );
    const journey = buildActiveJourney({ bundle: buildTransferBundle({ transitLines }) });

    expect(findFailedLine({ type: "sold_out", journey })?.id).toBe("train");
  });
});

describe("findAlternativeRoutes", () => {
  it("returns the other routes from the airport on the first step", () => {
    const disruption = buildDisruption("sold_out", atAirport);

    expect(findRouteIds(transferBundle, disruption)).toEqual(["airport-bus"]);
  });

  it("returns the routes from a transfer hub that avoid the failed line", () => {
    const disruption = buildDisruption("sold_out", atStation);

    expect(findRouteIds(transferBundle, disruption)).toEqual(["central-bus"]);
  });

  it("uses the hub ahead if the current one has no alternative", () => {
    const bundle = removeRoutes(transferBundle, "airport-bus", "central-train");

    expect(findRouteIds(bundle, buildDisruption("sold_out", atAirport))).toEqual(["central-bus"]);
  });

  it("uses the last transfer hub on a step without a hub", () => {
    const disruption = buildDisruption("sold_out", onIntercityTrain);

    expect(findRouteIds(transferBundle, disruption)).toEqual(["central-bus"]);
  });

  it("falls back to the route's own alternatives", () => {
    const bundle = removeRoutes(transferBundle, "central-bus");
    const disruption = buildDisruption("sold_out", onIntercityTrain);

    expect(findRouteIds(bundle, disruption)).toEqual(["airport-bus"]);
  });

  it("never leads from a sold-out train at a transfer hub back to the airport", () => {
    const bundle = removeRoutes(transferBundle, "central-bus");

    expect(findRouteIds(bundle, buildDisruption("sold_out", atStation))).toEqual([]);
  });

  it("uses alternativeRouteIds in a bundle without lines, step hubs or areas", () => {
    const bundle = buildBundle({
      routes: [buildRoute({ alternativeRouteIds: ["second"] }), buildRoute({ id: "second" })],
    });
    const journey = buildActiveJourney({ bundle });

    expect(findRouteIds(bundle, { type: "sold_out", journey })).toEqual(["second"]);
  });

  it("works from the snapshot of a retired route", () => {
    const bundle = removeRoutes(transferBundle, "route");

    expect(findRouteIds(bundle, buildDisruption("sold_out", atStation))).toEqual(["central-bus"]);
  });

  it("skips a retired route's alternatives that are gone too", () => {
    const bundle = removeRoutes(transferBundle, "route", "airport-bus", "central-bus");

    expect(findRouteIds(bundle, buildDisruption("sold_out", onIntercityTrain))).toEqual([]);
  });
});
