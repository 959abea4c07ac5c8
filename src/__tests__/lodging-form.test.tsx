import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildLodging, ROMANIZED_ADDRESS } from "@dev/factories/lodging";

import { pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

const ADDRESS_LABEL = "Address in Korean";

async function fillForm({ name, address, phoneNumber } = buildLodging()) {
  const app = await renderApp({ url: "/lodging/edit" });
  fireEvent.changeText(screen.getByLabelText("Name (optional)"), name);
  fireEvent.changeText(screen.getByLabelText(ADDRESS_LABEL), address);
  fireEvent.changeText(screen.getByLabelText("Phone number (optional)"), phoneNumber);
  return app;
}

async function submitForm(lodging = buildLodging()) {
  const app = await fillForm(lodging);
  await pressButton("Save");
  return app;
}

describe("saving My stay", () => {
  it("writes the lodging to the state file", async () => {
    const app = await submitForm();

    expect((await app.readSavedState()).lodging).toEqual(buildLodging());
  });

  it("opens the large view", async () => {
    const app = await submitForm();

    expect(app.getPathname()).toBe("/lodging");
  });

  it("leaves no form or second large view in the history", async () => {
    const app = await submitForm();
    await pressButton("Edit");
    await pressButton("Save");

    await pressButton("Close");

    expect(app.getPathname()).toBe("/");
  });

  it("normalizes pasted text", async () => {
    const address = " \u202A서울 중구\n퇴계로  123\u202C".normalize("NFD");

    const app = await submitForm(buildLodging({ address }));

    expect((await app.readSavedState()).lodging?.address).toBe("서울 중구 퇴계로 123");
  });

  it("accepts an address with no Hangul", async () => {
    const app = await submitForm(buildLodging({ address: ROMANIZED_ADDRESS }));

    expect((await app.readSavedState()).lodging?.address).toBe(ROMANIZED_ADDRESS);
  });

  it("sends no usage record", async () => {
    const { services } = await submitForm();

    expect(services.usageSink.records).toEqual([]);
  });

  it("reports a failed write", async () => {
    const { services } = await fillForm();
    jest.spyOn(services.fileStorage, "writeText").mockImplementation(() => {
      throw new Error("ENOSPC");
    });

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/Not saved yet/);
  });
});

describe("validation of the My stay form", () => {
  it.each([
    [{ address: " \u200B " }, "Enter the address."],
    [{ phoneNumber: "123" }, "Enter one phone number, such as 02-123-4567."],
  ])("reports %j beside its field", async (overrides, expectedMessage) => {
    await submitForm(buildLodging(overrides));

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });

  it("reports no error in unfinished text", async () => {
    await fillForm(buildLodging({ address: "", phoneNumber: "02" }));

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("reports oversized text as soon as it is pasted", async () => {
    await fillForm(buildLodging({ address: "가".repeat(161) }));

    expect(screen.getByRole("alert")).toHaveTextContent(/Keep it to 160 characters/);
  });

  it("does not save oversized text", async () => {
    const app = await submitForm(buildLodging({ name: "가".repeat(81) }));

    expect((await app.readSavedState()).lodging).toBeNull();
  });

  it("says where to find the Korean address", async () => {
    await fillForm(buildLodging({ address: ROMANIZED_ADDRESS }));

    expect(screen.getByText(/Naver Map or Kakao Map/)).toBeOnTheScreen();
  });

  it("recognizes decomposed Hangul as a Korean address", async () => {
    await fillForm(buildLodging({ address: "퇴계로 123".normalize("NFD") }));

    expect(screen.queryByText(/Drivers need/)).toBeNull();
  });
});

describe("leaving the My stay form", () => {
  it("needs no confirmation if nothing changed", async () => {
    const app = await renderApp({ url: "/lodging/edit", savedState: { lodging: buildLodging() } });

    await pressButton("Go back");

    expect(app.getPathname()).toBe("/");
  });

  it("asks before a system back action discards typed text", async () => {
    await fillForm();

    act(() => router.back());

    expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
  });

  it("keeps the typed text on Keep editing", async () => {
    await fillForm();

    await pressButton("Go back");
    await pressButton("Keep editing");

    expect(screen.getByLabelText(ADDRESS_LABEL)).toHaveDisplayValue(buildLodging().address);
  });

  it("closes the form on Discard", async () => {
    const app = await fillForm();

    await pressButton("Go back");
    await pressButton("Discard");

    expect(app.getPathname()).toBe("/");
  });
});
