import { act, screen } from "@testing-library/react-native";

import {
  createFakeLocationProvider,
  type LocationOutcome,
} from "@dev/fakes/fake-location-provider";

import { pressButton } from "./support/interactions";
import { renderMap } from "./support/render-map";

const NEARBY_POSITION = { lat: 37.56321, lng: 126.98, accuracyMeters: 20 };

async function showPosition(outcome: LocationOutcome) {
  const map = await renderMap({
    services: { locationProvider: createFakeLocationProvider(outcome) },
  });
  await map.emitPageEvent({ type: "ready" });
  await pressButton("Show my position");
  return map;
}

describe("acceptance check 11: Location denied", () => {
  it("still shows the map and its pins", async () => {
    await showPosition("denied");

    expect(screen.getByLabelText("Map of this step")).toBeOnTheScreen();
    expect(screen.getAllByRole("radio")).toHaveLength(2);
  });

  it("hides the button", async () => {
    await showPosition("denied");

    expect(screen.queryByRole("button", { name: "Show my position" })).toBeNull();
  });

  it("says why", async () => {
    await showPosition("denied");

    expect(screen.getByRole("alert", { name: /Location is not allowed/ })).toBeOnTheScreen();
  });
});

describe("the permission", () => {
  it("is not requested when the map opens", async () => {
    const locationProvider = createFakeLocationProvider(NEARBY_POSITION);
    const requestSpy = jest.spyOn(locationProvider, "requestLocationPermission");

    const map = await renderMap({ services: { locationProvider } });
    await map.emitPageEvent({ type: "ready" });

    expect(requestSpy).not.toHaveBeenCalled();
  });
});

describe("a position near the pins", () => {
  it("is drawn with its accuracy", async () => {
    const map = await showPosition(NEARBY_POSITION);

    expect(map.getPageCommands()).toContainEqual({
      type: "setPosition",
      position: NEARBY_POSITION,
    });
  });

  it("adds the distance to each pin", async () => {
    await showPosition(NEARBY_POSITION);

    expect(screen.getByRole("radio", { name: /Exit 6.*250 m away/ })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /Central.*360 m away/ })).toBeOnTheScreen();
  });

  it("stays displayed while it is being updated", async () => {
    const { services } = await showPosition(NEARBY_POSITION);
    services.locationProvider.getCurrentPosition = () => new Promise(() => {});

    await pressButton("Update my position");

    expect(screen.getByRole("radio", { name: /250 m away/ })).toBeOnTheScreen();
  });

  it("is neither stored nor sent", async () => {
    const { services } = await showPosition(NEARBY_POSITION);

    const output = [...services.fileStorage.files.values(), services.usageSink.records];
    expect(JSON.stringify(output)).not.toContain(String(NEARBY_POSITION.lat));
  });
});

describe("a position that cannot be drawn", () => {
  it("says that location is turned off", async () => {
    await showPosition("disabled");

    expect(screen.getByRole("alert", { name: /Location is turned off/ })).toBeOnTheScreen();
  });

  it("keeps the button when the device has no fix", async () => {
    await showPosition("unavailable");

    expect(screen.getByRole("button", { name: "Show my position" })).toBeEnabled();
  });

  it("stops waiting for a fix after 15 seconds", async () => {
    const { services } = await showPosition(NEARBY_POSITION);
    services.locationProvider.getCurrentPosition = () => new Promise(() => {});

    await pressButton("Update my position");
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByRole("alert", { name: /could not find your position/ })).toBeOnTheScreen();
  });

  it("gives the distance to a traveler who is still at home", async () => {
    await showPosition({ lat: 34.05, lng: -118.24, accuracyMeters: 20 });

    expect(screen.getByRole("alert", { name: /You are about 9,5\d\d km away/ })).toBeOnTheScreen();
  });
});
