import { fireEvent, screen } from "@testing-library/react-native";

import { buildPickerBundle } from "@dev/factories/destinations";
import { buildSettings } from "@dev/factories/traveler";

import { getRenderedText, pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

function renderPicker(originHubId = "t1") {
  return renderApp({
    url: "/destinations",
    bundle: buildPickerBundle(),
    savedState: { originHubId },
  });
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole("searchbox"), query);
}

describe("the destination list", () => {
  it("gives a city with several areas its own heading", async () => {
    await renderPicker();

    expect(screen.getByRole("heading", { name: "Seoul" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Other cities" })).toBeOnTheScreen();
  });

  it("speaks a row's name, summary and the time range over its routes", async () => {
    await renderPicker();

    const name = "Myeongdong, Shopping streets, from 60 to 100 minutes";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("opens Route Compare for the chosen destination", async () => {
    const app = await renderPicker();

    await pressButton(/^Myeongdong/);

    expect(app.getPathname()).toBe("/destinations/t1-myeongdong");
  });

  it("reports the chosen destination", async () => {
    const app = await renderPicker();

    await pressButton(/^Myeongdong/);

    expect(app.services.usageSink.records).toContainEqual(
      expect.objectContaining({ name: "destination_selected", destinationId: "t1-myeongdong" }),
    );
  });

  it("lists a bundle that has only the required fields, in Korean", async () => {
    await renderApp({
      url: "/destinations",
      savedState: { settings: buildSettings({ language: "ko" }) },
    });

    expect(screen.getByText(getRenderedText("명동"))).toBeOnTheScreen();
  });

  it("says what to do at a hub with no destinations", async () => {
    await renderPicker("station");

    expect(screen.getByText(/Choose another starting point/)).toBeOnTheScreen();
  });
});

describe("the destination filter", () => {
  it("hides the destinations that do not match", async () => {
    await renderPicker();

    typeQuery("hong");

    expect(screen.getByText("Hongdae")).toBeOnTheScreen();
    expect(screen.queryByText("Myeongdong")).toBeNull();
  });

  it.each(["붓", "ㅎㄷ", " Myeong-DONG "])("keeps %j in the input as typed", async (query) => {
    await renderPicker();

    typeQuery(query);

    expect(screen.getByRole("searchbox")).toHaveProp("value", query);
  });

  it("shows the matched landmark in place of the summary", async () => {
    await renderPicker();

    typeQuery("namsan");

    expect(screen.getByText("Namsan Tower")).toBeOnTheScreen();
    expect(screen.queryByText("Shopping streets")).toBeNull();
  });

  it("offers a guess under Did you mean without opening it", async () => {
    const app = await renderPicker();

    typeQuery("hondae");

    expect(screen.getByRole("heading", { name: "Did you mean" })).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/destinations");
  });
});

describe("Not covered yet", () => {
  it("appears when nothing matches", async () => {
    await renderPicker();

    typeQuery("Atlantis");

    expect(screen.getByRole("heading", { name: "Not covered yet" })).toBeOnTheScreen();
  });

  it("filters to the city of a pressed chip", async () => {
    await renderPicker();
    typeQuery("Jeju");

    await pressButton("Seoul");

    expect(screen.getByText("Hongdae")).toBeOnTheScreen();
    expect(screen.queryByText("Busan")).toBeNull();
  });

  it.each([
    ["the Korean name of a known place", "jeju island", "제주"],
    ["the typed text of an unknown place", " Atlantis ", "Atlantis"],
  ])("asks in Korean with %s", async (_kind, query, placeName) => {
    await renderPicker();
    typeQuery(query);

    await pressButton("Ask in Korean");

    expect(screen.queryByRole("searchbox")).toBeNull();
    expect(screen.getAllByText(new RegExp(getRenderedText(placeName)))).not.toHaveLength(0);
  });

  it("switches to the airport that covers the place", async () => {
    await renderPicker("gimhae");
    typeQuery("Hongdae");

    await pressButton("Start from Incheon Airport");

    expect(screen.getByRole("button", { name: "Hongdae" })).toBeOnTheScreen();
  });

  it("names the terminal when another one of the same airport covers the place", async () => {
    await renderPicker("t2");

    typeQuery("Hongdae");

    expect(screen.getByText("Start from Incheon Airport Terminal 1")).toBeOnTheScreen();
  });
});
