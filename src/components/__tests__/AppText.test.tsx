import { render, screen } from "@testing-library/react-native";
import { PixelRatio, Platform } from "react-native";

import { AppText } from "@/components/AppText";
import { TEXT_VARIANTS } from "@/constants/typography";

const MAX_SCALE = 1.5;
const { fontSize, lineHeight } = TEXT_VARIANTS.body;

function renderText(platform: "android" | "ios", systemScale: number) {
  jest.replaceProperty(Platform, "OS", platform);
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(systemScale);
  render(<AppText maxFontSizeMultiplier={MAX_SCALE}>Exit</AppText>);
  return screen.getByText("Exit");
}

afterEach(() => jest.restoreAllMocks());

describe("on Android with a system text scale above maxFontSizeMultiplier", () => {
  it("caps the line height with the font size", () => {
    expect(renderText("android", 2)).toHaveStyle({
      fontSize: fontSize * MAX_SCALE,
      lineHeight: lineHeight * MAX_SCALE,
    });
  });

  it("turns system scaling off", () => {
    expect(renderText("android", 2)).toHaveProp("allowFontScaling", false);
  });
});

it.each([
  ["android", 1.2],
  ["ios", 2],
] as const)("leaves scaling to %s at a system text scale of %d", (platform, systemScale) => {
  expect(renderText(platform, systemScale)).toHaveProp("allowFontScaling", true);
});
