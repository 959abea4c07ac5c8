import { fireEvent, screen } from "@testing-library/react-native";

import { HOTLINE_PHRASE } from "@/features/phrases/lib/app-phrases";
import { buildBundle, buildPhrase } from "@dev/factories/content";

import { getRenderedText, pressButton, pressControl } from "./support/interactions";
import { renderApp } from "./support/render-app";

const url = "/phrases";
const bundle = buildBundle({
  phrases: [
    buildPhrase({ id: "meter", en: "Meter, please.", ko: "미터기 켜 주세요", situation: "taxi" }),
    buildPhrase({ en: "Hello.", situation: "basics" }),
    buildPhrase({ id: "ticket", en: "One ticket.", category: "step" }),
  ],
});

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole("searchbox"), query);
}

function queryPhrase(name: string) {
  return screen.queryByRole("button", { name });
}

describe("the Phrases tab", () => {
  it("groups phrases by situation", async () => {
    await renderApp({ url, bundle });

    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);

    expect(headings).toEqual(["Phrases", "Basics", "Taxi", "Emergency"]);
  });

  it("lists a phrase that has no situation", async () => {
    await renderApp({ url });

    expect(queryPhrase("Please help me.")).toBeOnTheScreen();
  });

  it("omits step phrases", async () => {
    await renderApp({ url, bundle });

    expect(queryPhrase("One ticket.")).toBeNull();
  });

  it("opens a phrase in Show Korean", async () => {
    await renderApp({ url, bundle });

    await pressButton("Meter, please.");

    expect(screen.getByTestId("fitted-paragraph")).toHaveTextContent(
      getRenderedText("미터기 켜 주세요"),
    );
  });

  it("hides the other situations when one is selected", async () => {
    await renderApp({ url, bundle });

    await pressControl("radio", "Taxi");

    expect(queryPhrase("Hello.")).toBeNull();
  });

  it("hides the phrases that do not match the query", async () => {
    await renderApp({ url, bundle });

    typeQuery("meter");

    expect(queryPhrase("Hello.")).toBeNull();
  });

  it("searches outside the selected situation", async () => {
    await renderApp({ url, bundle });
    await pressControl("radio", "Taxi");

    typeQuery("hello");

    expect(queryPhrase("Hello.")).toBeOnTheScreen();
  });

  it("offers the hotline phrase when nothing matches", async () => {
    await renderApp({ url, bundle });

    typeQuery("vegan");

    expect(queryPhrase(HOTLINE_PHRASE.en)).toBeOnTheScreen();
  });
});
