import { screen } from "@testing-library/react-native";

import { getEntities } from "@/features/content/lib/content-index";
import type { TripOptions } from "@/features/traveler/lib/traveler-state";
import { buildTripOptions } from "@dev/factories/routes";

import { pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";
import { getRouteRow, listRouteIds } from "./support/route-rows";
import { shippedBundle, shippedContent } from "./support/shipped-bundle";

const WEDNESDAY = "2027-01-13";
const SATURDAY = "2027-01-16";

function renderCompare(
  destinationId: string,
  koreaDateTime: string,
  options: Partial<TripOptions> = {},
) {
  return renderApp({
    url: `/destinations/${destinationId}`,
    bundle: shippedBundle,
    now: `${koreaDateTime}:00+09:00`,
    savedState: { tripOptions: buildTripOptions(options) },
  });
}

describe("four people at Terminal 2 at 00:40, going to Myeongdong", () => {
  beforeEach(() => renderCompare("icn-t2-myeongdong", `${WEDNESDAY}T00:40`, { travelerCount: 4 }));

  it.each([
    "Airport limousine bus 6015",
    "All-Stop train and Line 4",
    "Airport Express and Line 4",
  ])("shows %s as not running, with its first departure", (title) => {
    expect(getRouteRow(title)).toHaveTextContent(/Not running · First departure 05:\d\d/);
  });

  it("shows the night bus's next departures and bay", () => {
    expect(getRouteRow("Night bus N6701")).toHaveTextContent(
      /Next departures 01:20, 03:25 · Bay 18/,
    );
  });

  it("totals the night bus fare for four", () => {
    expect(getRouteRow("Night bus N6701")).toHaveTextContent(/Total for 4₩72,000/);
  });

  it("prices the taxi per car with the night surcharge", () => {
    expect(getRouteRow("Regular taxi")).toHaveTextContent(
      /per car.*Total for 4, 1 car.*Includes the 40% night surcharge/,
    );
  });
});

describe("at Terminal 1 at 23:30, going to Hongdae", () => {
  beforeEach(() => renderCompare("icn-t1-hongdae", `${WEDNESDAY}T23:30`));

  it("shows the All-Stop as not running, since the last train ends one stop short", () => {
    expect(getRouteRow("All-Stop train")).toHaveTextContent(/Not running/);
  });

  it("offers the night bus at 00:00", () => {
    expect(getRouteRow("Night bus N6002")).toHaveTextContent(/Next departures 00:00/);
  });
});

describe("at Terminal 1 at 22:50, going to Myeongdong by All-Stop and Line 4", () => {
  it("is not running on a Saturday, when the train meets no subway", async () => {
    await renderCompare("icn-t1-myeongdong", `${SATURDAY}T22:50`);

    expect(getRouteRow("All-Stop train and Line 4")).toHaveTextContent(/Not running/);
  });

  it("is still running on a Wednesday", async () => {
    await renderCompare("icn-t1-myeongdong", `${WEDNESDAY}T22:50`);

    expect(getRouteRow("All-Stop train and Line 4")).toHaveTextContent(/Last departure soon/);
  });
});

describe("at Terminal 1 at 17:00, going to Sokcho", () => {
  beforeEach(() => renderCompare("icn-t1-sokcho", `${WEDNESDAY}T17:00`));

  it("shows that the direct bus has finished for the day", () => {
    expect(getRouteRow("Direct bus to Sokcho")).toHaveTextContent(/Not running.*next day/);
  });

  it("offers the route through Seoul first", () => {
    expect(listRouteIds()[0]).toBe("icn-t1-sokcho-express-bus");
  });
});

describe("with one Visa card and no cash", () => {
  beforeEach(() => renderCompare("icn-t1-myeongdong", `${WEDNESDAY}T14:00`, { isCardOnly: true }));

  it("leaves only routes that work without cash", () => {
    expect(screen.getAllByText("No cash needed")).toHaveLength(listRouteIds().length);
  });

  it("names where the card works, and the fallback, on every step that takes a card", () => {
    const cardSteps = getEntities(shippedContent.routes, listRouteIds())
      .flatMap((route) => getEntities(shippedContent.steps, route.stepIds))
      .filter((step) => step.payMethod === "card");

    expect(cardSteps).not.toHaveLength(0);
    expect(cardSteps.filter((step) => !step.paymentNote || !step.paymentFallback)).toEqual([]);
  });
});

describe("in a wheelchair, going to Hongdae", () => {
  beforeEach(() => renderCompare("icn-t1-hongdae", `${WEDNESDAY}T14:00`, { isStepFree: true }));

  it("keeps the All-Stop, naming the known elevators and what is not confirmed", async () => {
    await pressButton(/^All-Stop train/);

    expect(screen.getByText(/^Terminal 1: elevator to B1.*not confirmed/)).toBeOnTheScreen();
  });

  it("hides the limousine bus", () => {
    expect(listRouteIds()).not.toContain("icn-t1-hongdae-bus-6002");
  });
});

describe("traveling on 6 February 2027", () => {
  it("says to book ahead for Seollal on the routes to Busan", async () => {
    await renderCompare("icn-t1-busan", "2027-02-06T09:00");

    expect(screen.getByText("Seollal: book ahead")).toBeOnTheScreen();
  });

  it("repeats the notice on Route Detail", async () => {
    await renderApp({
      url: "/routes/icn-t1-busan-express-ktx?plannedAt=2027-02-06T09:00",
      bundle: shippedBundle,
    });

    expect(screen.getByText("Seollal: book ahead")).toBeOnTheScreen();
  });

  it("has no notice on the routes within Seoul", async () => {
    await renderCompare("icn-t1-hongdae", "2027-02-06T09:00");

    expect(screen.queryByText("Seollal: book ahead")).not.toBeOnTheScreen();
  });
});
