import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { HOTLINE_CHAT_URL } from "@/constants/help-numbers";
import { HOTLINE_PHRASE } from "@/features/phrases/lib/app-phrases";
import { dialer } from "@/services/device/linking";
import { createFakeNetworkMonitor } from "@dev/fakes/fake-network-monitor";

import { pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";

const CALL_LABEL = "Call tourist hotline 1330";
const CANNOT_CALL_TITLE = "This device cannot call";

function renderOnPhone() {
  jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  return renderApp({ url: "/stuck", services: { dialer } });
}

function renderOnTablet() {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("no handler for tel:"));
  return renderApp({ url: "/stuck", services: { dialer } });
}

afterEach(() => jest.clearAllMocks());

describe("acceptance check 9: hotline call", () => {
  it("opens the dialer prefilled from a Recovery sheet", async () => {
    await renderOnPhone();
    await pressButton("The train is sold out");

    await pressButton(CALL_LABEL);

    expect(Linking.openURL).toHaveBeenCalledWith("tel:1330");
  });

  it("keeps the Recovery sheet open behind the dialer", async () => {
    await renderOnPhone();
    await pressButton("The train is sold out");

    await pressButton(CALL_LABEL);

    expect(screen.getByText("Ask for a standing ticket.")).toBeOnTheScreen();
  });

  it("shows the number as large text on a tablet without calling", async () => {
    await renderOnTablet();
    await pressButton("The train is sold out");

    await pressButton(CALL_LABEL);

    expect(screen.getByText("1330")).toHaveStyle({ fontSize: 80 });
  });
});

describe("the call buttons of the I am stuck list", () => {
  it.each([
    [CALL_LABEL, "tel:1330"],
    ["Police 112", "tel:112"],
    ["Ambulance 119", "tel:119"],
  ])("%s opens %s", async (label, expectedUrl) => {
    await renderOnPhone();

    await pressButton(label);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });
});

describe("an Android phone where canOpenURL is false for tel:", () => {
  it("still opens the dialer", async () => {
    jest.spyOn(Linking, "canOpenURL").mockResolvedValue(false);
    await renderOnPhone();

    await pressButton(CALL_LABEL);

    expect(Linking.openURL).toHaveBeenCalledWith("tel:1330");
    expect(screen.queryByText(CANNOT_CALL_TITLE)).toBeNull();
  });
});

describe("a device that cannot call", () => {
  it("shows the number that was dialed", async () => {
    await renderOnTablet();

    await pressButton("Police 112");

    expect(screen.getByText("112")).toBeOnTheScreen();
  });

  it("adds the hotline's number for a foreign SIM", async () => {
    await renderOnTablet();

    await pressButton(CALL_LABEL);

    expect(screen.getByText("+82-2-1330")).toBeOnTheScreen();
  });

  it("copies the number and says so", async () => {
    const { services } = await renderOnTablet();
    const copyText = jest.spyOn(services.clipboard, "copyText");
    await pressButton(CALL_LABEL);

    await pressButton("Copy number");

    expect(copyText).toHaveBeenCalledWith("1330");
    expect(screen.getByRole("button", { name: "Copied" })).toBeOnTheScreen();
  });

  it("says when copying fails", async () => {
    const { services } = await renderOnTablet();
    jest.spyOn(services.clipboard, "copyText").mockRejectedValue(new Error("clipboard denied"));
    await pressButton(CALL_LABEL);

    await pressButton("Copy number");

    expect(screen.getByRole("button", { name: "Not copied" })).toBeOnTheScreen();
  });

  it("asks staff in Korean to call the hotline", async () => {
    await renderOnTablet();
    await pressButton(CALL_LABEL);

    await pressButton("Ask in Korean");

    expect(screen.getByText(HOTLINE_PHRASE.en)).toBeOnTheScreen();
  });
});

describe("a traveler with a data-only eSIM who needs the hotline", () => {
  it("reaches the official chat page", async () => {
    const { services } = await renderOnPhone();
    const openLink = jest.spyOn(services.linkOpener, "openLink");

    await pressButton("Chat");
    await pressControl("link", /Chat with 1330 online/);

    expect(openLink).toHaveBeenCalledWith(HOTLINE_CHAT_URL);
  });

  it("gets a phrase that asks staff to call", async () => {
    const app = await renderOnPhone();

    await pressButton(/My call will not connect/);
    await pressButton(HOTLINE_PHRASE.en);

    expect(app.getPathname()).toBe("/show-korean");
  });

  it("can dial the international number from a foreign SIM", async () => {
    await renderOnPhone();

    await pressButton("Chat");
    await pressButton(/Call \+82-2-1330/);

    expect(Linking.openURL).toHaveBeenCalledWith("tel:+8221330");
  });

  it("is told that the chat needs a connection", async () => {
    const networkMonitor = createFakeNetworkMonitor({ isOffline: true });
    await renderApp({ url: "/stuck", services: { networkMonitor } });

    await pressButton("Chat");

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  });
});
