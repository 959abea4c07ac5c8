import { fireEvent, render, screen } from "@testing-library/react-native";

import { DeviceHtmlView } from "@/services/device/DeviceHtmlView";

// The library's native module does not exist in Jest.
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

function renderWebView(onFailure = jest.fn()) {
  render(
    <DeviceHtmlView ref={null} html="" label="Map" onMessage={jest.fn()} onFailure={onFailure} />,
  );
  return screen.getByLabelText("Map");
}

it("loads the inline page", () => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url: "about:blank" })).toBe(true);
});

it.each(["https://example.com", "tel:1330", "data:text/html,x"])("refuses to load %s", (url) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(false);
});

it.each(["error", "contentProcessDidTerminate", "renderProcessGone"])(
  "reports a failure on %s",
  (eventName) => {
    const onFailure = jest.fn();

    fireEvent(renderWebView(onFailure), eventName);

    expect(onFailure).toHaveBeenCalled();
  },
);
