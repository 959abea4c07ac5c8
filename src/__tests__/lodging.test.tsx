import { fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { buildLodging, ROMANIZED_ADDRESS } from "@dev/factories/lodging";

import { getRenderedText, pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

function renderLodging(lodging = buildLodging()) {
  return renderApp({ url: "/lodging", savedState: { lodging } });
}

describe("the driver does not know the hotel's English name", () => {
  it.each([
    ["request", "이 주소로 가 주세요"],
    ["Korean name", "이리로 호텔 명동"],
    ["address", "서울특별시 중구 퇴계로 123"],
    ["local phone number", "02-123-4567"],
  ])("shows the %s in large text", async (_description, text) => {
    await renderLodging();
    const layout = { width: 350, height: 600 };

    fireEvent(screen.getByTestId("fitted-text-box"), "layout", { nativeEvent: { layout } });

    const { style } = screen.getByText(getRenderedText(text)).props;
    expect(StyleSheet.flatten(style).fontSize).toBeGreaterThan(36);
  });
});

describe("My stay", () => {
  it("omits an empty name and phone number", async () => {
    await renderLodging(buildLodging({ name: "", phoneNumber: "" }));

    expect(screen.getAllByTestId("fitted-paragraph")).toHaveLength(2);
  });

  it("warns about an address with no Hangul", async () => {
    await renderLodging(buildLodging({ address: ROMANIZED_ADDRESS }));

    expect(screen.getByRole("alert")).toHaveTextContent(/Drivers need the Korean address/);
  });

  it("has no warning for a Korean address", async () => {
    await renderLodging();

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("offers the form when nothing is saved", async () => {
    const app = await renderApp({ url: "/lodging" });

    await pressButton("Add my address");

    expect(app.getPathname()).toBe("/lodging/edit");
  });
});

describe("removing My stay", () => {
  async function requestRemoval() {
    const app = await renderLodging();
    await pressButton("Edit");
    fireEvent.changeText(screen.getByLabelText("Name (optional)"), "Unsaved name");
    await pressButton("Remove my stay");
    return app;
  }

  it("keeps the lodging if the traveler cancels", async () => {
    const app = await requestRemoval();

    await pressButton("Keep it");

    expect((await app.readSavedState()).lodging).toEqual(buildLodging());
  });

  it("deletes the lodging once confirmed", async () => {
    const app = await requestRemoval();

    await pressButton("Remove");

    expect((await app.readSavedState()).lodging).toBeNull();
  });

  it("closes the form without asking about unsaved text", async () => {
    await requestRemoval();

    await pressButton("Remove");

    expect(screen.getByRole("heading", { name: "No address saved" })).toBeOnTheScreen();
  });
});
