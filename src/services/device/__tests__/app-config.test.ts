import { readAppConfig } from "@/services/device/app-config";

const mockGetExtra = jest.fn();

jest.mock("expo-constants", () => ({
  get expoConfig() {
    return { extra: mockGetExtra() };
  },
}));

it("reads an https bundle URL", () => {
  mockGetExtra.mockReturnValue({ contentBundleUrl: "https://example.com/bundle.json" });

  expect(readAppConfig().contentBundleUrl).toBe("https://example.com/bundle.json");
});

it.each([undefined, "", "http://example.com/bundle.json", "https://", {}])(
  "turns updates off when the bundle URL is %p",
  (contentBundleUrl) => {
    mockGetExtra.mockReturnValue({ contentBundleUrl });

    expect(readAppConfig().contentBundleUrl).toBeNull();
  },
);
