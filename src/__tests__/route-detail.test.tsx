import { screen } from "@testing-library/react-native";

import type { Route, Step } from "@/features/content/schema";
import { buildBundle, buildRoute, buildSource, buildSteps } from "@dev/factories/content";
import { buildTripOptions } from "@dev/factories/routes";
import { createFakeNetworkMonitor } from "@dev/fakes/fake-network-monitor";

import { pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";

const DETAIL_URL = "/routes/route";
const BOOKING_URL = "https://example.com/book";

function renderRoute(routeOverrides: Partial<Route>, travelerCount = 1) {
  return renderApp({
    url: DETAIL_URL,
    bundle: buildBundle({ routes: [buildRoute(routeOverrides)] }),
    savedState: { tripOptions: buildTripOptions({ travelerCount }) },
  });
}

function buildStepBundle(stepOverrides: Partial<Step>, sourceUrl = BOOKING_URL) {
  return buildBundle({
    steps: buildSteps(stepOverrides),
    sources: [buildSource({ url: sourceUrl })],
  });
}

describe("Route Detail", () => {
  it("lists every step", async () => {
    await renderApp({ url: DETAIL_URL });

    expect(screen.getAllByText(/^Instruction \d$/)).toHaveLength(4);
  });

  it("lists each source with its date", async () => {
    await renderApp({ url: DETAIL_URL });

    expect(
      screen.getByRole("link", { name: "Test source, Verified 1 Dec 2026" }),
    ).toBeOnTheScreen();
  });

  it("says when its ranges are estimates", async () => {
    await renderRoute({ isEstimate: true });

    expect(screen.getByText(/^Estimated from/)).toBeOnTheScreen();
  });

  it("uses the current time if the planned time in the link is invalid", async () => {
    await renderApp({ url: `${DETAIL_URL}?plannedAt=2027-02-30T09:00` });

    expect(screen.getByText(/It is 14:00 in Korea/)).toBeOnTheScreen();
  });

  it("is not found for an unknown id", async () => {
    await renderApp({ url: "/routes/unknown" });

    expect(screen.getByText("We could not find that page")).toBeOnTheScreen();
  });
});

describe("what to have ready", () => {
  it("totals the cash for the party", async () => {
    await renderRoute({ cashNeeded: true, cashAmountKrw: 3000 }, 4);

    expect(screen.getByText("₩12,000 in cash")).toBeOnTheScreen();
  });

  it("asks for cash without an amount if the bundle gives none", async () => {
    await renderRoute({ cashNeeded: true });

    expect(screen.getByText("Cash in won")).toBeOnTheScreen();
  });

  it("omits the bank card where foreign cards are refused", async () => {
    await renderRoute({ foreignCard: "no" });

    expect(screen.queryByText("Your credit or debit card")).not.toBeOnTheScreen();
  });

  it("names the transit card if a step uses one", async () => {
    await renderApp({ url: DETAIL_URL, bundle: buildStepBundle({ payMethod: "transit_card" }) });

    expect(screen.getByText("A transit card, such as T-money")).toBeOnTheScreen();
  });

  it("says to book a reservation first", async () => {
    await renderApp({ url: DETAIL_URL, bundle: buildStepBundle({ stepType: "reserve" }) });

    expect(screen.getByText("Book first")).toBeOnTheScreen();
  });

  it("does not say to book a ticket that is sold on the spot", async () => {
    await renderApp({
      url: DETAIL_URL,
      bundle: buildStepBundle({ stepType: "buy", bookingUrl: BOOKING_URL }),
    });

    expect(screen.queryByText("Book first")).not.toBeOnTheScreen();
  });
});

describe("booking links", () => {
  it("open an https URL that is in Sources", async () => {
    const openLink = jest.fn(async () => true);
    const bundle = buildStepBundle({ bookingUrl: BOOKING_URL });
    await renderApp({ url: DETAIL_URL, bundle, services: { linkOpener: { openLink } } });

    await pressControl("link", "Book on Test source");

    expect(openLink).toHaveBeenCalledWith(BOOKING_URL);
  });

  it.each([
    { bookingUrl: "https://example.org/book", sourceUrl: BOOKING_URL },
    { bookingUrl: `${BOOKING_URL}/seats`, sourceUrl: BOOKING_URL },
    { bookingUrl: "http://example.com/book", sourceUrl: "http://example.com/book" },
  ])(
    "are absent for $bookingUrl when Sources has $sourceUrl",
    async ({ bookingUrl, sourceUrl }) => {
      await renderApp({ url: DETAIL_URL, bundle: buildStepBundle({ bookingUrl }, sourceUrl) });

      expect(screen.getByRole("heading", { name: "Test train" })).toBeOnTheScreen();
      expect(screen.queryByRole("link", { name: /^Book on/ })).not.toBeOnTheScreen();
    },
  );

  it("come with the offline banner when the device is offline", async () => {
    await renderApp({
      url: DETAIL_URL,
      bundle: buildStepBundle({ bookingUrl: BOOKING_URL }),
      services: { networkMonitor: createFakeNetworkMonitor({ isOffline: true }) },
    });

    expect(screen.getByRole("alert")).toHaveTextContent(/You are offline/);
  });
});
