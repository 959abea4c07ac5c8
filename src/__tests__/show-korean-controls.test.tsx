import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { buildBundle, buildPhrase } from "@dev/factories/content";
import { buildLodging } from "@dev/factories/lodging";
import { createFakeSpeechPlayer } from "@dev/fakes/fake-speech-player";

import { pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

const ROTATED_STYLE = { transform: [{ rotate: "90deg" }] };
const url = "/show-korean?phraseId=question";
const question = buildPhrase({
  id: "question",
  ko: "자리가 있나요?",
  en: "Is there a seat?",
  answers: [{ ko: "매진이에요", en: "Sold out" }],
});
const bundle = buildBundle({ phrases: [buildPhrase(), question] });

describe.each([url, "/lodging"])("the large view at %s", (viewUrl) => {
  const options = { url: viewUrl, bundle, savedState: { lodging: buildLodging() } };

  it("rotates with the landscape toggle", async () => {
    await renderApp(options);

    await pressButton("Show in landscape");

    expect(screen.getByTestId("rotatable-content")).toHaveStyle(ROTATED_STYLE);
  });

  it("returns to portrait", async () => {
    await renderApp(options);

    await pressButton("Show in landscape");
    await pressButton("Show in portrait");

    expect(screen.getByTestId("rotatable-content")).not.toHaveStyle(ROTATED_STYLE);
  });

  it("holds the wake lock until it is closed", async () => {
    const releaseLock = jest.fn();
    await renderApp({ ...options, services: { wakeLock: { acquire: () => releaseLock } } });
    expect(releaseLock).not.toHaveBeenCalled();

    await pressButton("Close");

    expect(releaseLock).toHaveBeenCalledTimes(1);
  });
});

describe("Say it", () => {
  async function startSpeech() {
    const speechPlayer = createFakeSpeechPlayer();
    await renderApp({ url, bundle, services: { speechPlayer } });
    await pressButton("Say it");
    return speechPlayer;
  }

  it("speaks the Korean text", async () => {
    const speechPlayer = await startSpeech();

    expect(speechPlayer.getUtterance()).toBe(question.ko);
  });

  it("stops when the screen closes", async () => {
    const speechPlayer = await startSpeech();

    await pressButton("Close");

    expect(speechPlayer.getUtterance()).toBeNull();
  });

  it("stops when another phrase is selected", async () => {
    const speechPlayer = await startSpeech();

    await pressButton("Other phrases");
    await pressButton("Please help me.");

    expect(speechPlayer.getUtterance()).toBeNull();
  });

  it("is absent on a device with no Korean voice", async () => {
    await renderApp({ url, bundle });

    expect(screen.queryByRole("button", { name: "Say it" })).toBeNull();
  });
});

describe("an answer that staff tap in Korean", () => {
  beforeEach(async () => {
    await renderApp({ url, bundle });
    await pressButton("매진이에요");
  });

  it("is displayed large in English", () => {
    expect(screen.getByTestId("fitted-paragraph")).toHaveTextContent("Sold out");
  });

  it("is replaced by the question on Ask again", async () => {
    await pressButton("Ask again");

    expect(screen.getByText(question.en)).toBeOnTheScreen();
  });

  it.each([
    ["another phrase", "Please help me."],
    ["the same phrase", question.en],
  ])("is cleared when %s is selected", async (_description, phraseText) => {
    await pressButton("Other phrases");
    await pressButton(phraseText);

    expect(screen.queryByText("Sold out")).toBeNull();
  });
});

describe("the answers on a small phone", () => {
  const defaultWindow = Dimensions.get("window");

  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, width: 320, height: 568 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it("are collapsed, which leaves the screen to the sentence", async () => {
    await renderApp({ url, bundle });

    expect(screen.queryByRole("button", { name: "매진이에요" })).toBeNull();
  });

  it("expand when their prompt is pressed", async () => {
    await renderApp({ url, bundle });

    await pressButton(/Tap to answer/);

    expect(screen.getByRole("button", { name: "매진이에요" })).toBeOnTheScreen();
  });
});
