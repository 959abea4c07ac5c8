import { screen } from "@testing-library/react-native";

import { buildPickerBundle } from "@dev/factories/destinations";

import { pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";

const PICKER_OPTIONS = { url: "/destinations", bundle: buildPickerBundle() };

describe("the terminal choice", () => {
  it("lists the destinations of the chosen terminal", async () => {
    await renderApp(PICKER_OPTIONS);

    await pressControl("radio", "Terminal 2");

    expect(screen.getByText("Myeongdong")).toBeOnTheScreen();
    expect(screen.queryByText("Hongdae")).toBeNull();
  });

  it("is remembered after a restart", async () => {
    const app = await renderApp(PICKER_OPTIONS);
    await pressControl("radio", "Terminal 2");

    await app.restartApp("/destinations");

    expect(screen.getByRole("radio", { name: "Terminal 2" })).toBeChecked();
  });

  it("follows the airline that the traveler picks", async () => {
    await renderApp(PICKER_OPTIONS);
    await pressButton("Which terminal am I in?");

    await pressButton("Second Air, Terminal 2");

    expect(screen.getByRole("radio", { name: "Terminal 2" })).toBeChecked();
  });

  it("is absent at an airport with one terminal", async () => {
    await renderApp({ ...PICKER_OPTIONS, savedState: { originHubId: "gimhae" } });

    expect(screen.queryByRole("radio")).toBeNull();
    expect(screen.queryByText("Which terminal am I in?")).toBeNull();
  });
});

describe("the airport choice", () => {
  it("lists an airport once, whatever its number of terminals", async () => {
    await renderApp(PICKER_OPTIONS);

    await pressButton(/^Starting from/);

    expect(screen.getAllByRole("radio", { name: /^Incheon Airport/ })).toHaveLength(1);
  });

  it("lists transfer points under their own heading", async () => {
    await renderApp(PICKER_OPTIONS);

    await pressButton(/^Starting from/);

    expect(screen.getByLabelText("Already in the city?")).toHaveTextContent(/^Test Station/);
  });

  it("lists the destinations of the chosen airport", async () => {
    await renderApp(PICKER_OPTIONS);
    await pressButton(/^Starting from/);

    await pressControl("radio", /^Gimhae Airport/);

    expect(screen.getByText("Haeundae")).toBeOnTheScreen();
  });

  it("keeps the terminal when the same airport is chosen again", async () => {
    await renderApp({ ...PICKER_OPTIONS, savedState: { originHubId: "t2" } });
    await pressButton(/^Starting from/);

    await pressControl("radio", /^Incheon Airport/);

    expect(screen.getByRole("radio", { name: "Terminal 2" })).toBeChecked();
  });
});
