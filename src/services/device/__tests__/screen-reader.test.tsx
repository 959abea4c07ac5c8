import { render } from "@testing-library/react-native";
import { createRef } from "react";
import { AccessibilityInfo, Text } from "react-native";

import { screenReader } from "@/services/device/screen-reader";

const sendEvent = jest.spyOn(AccessibilityInfo, "sendAccessibilityEvent");

function renderElement({ isConnected }: { isConnected: boolean }) {
  const textRef = createRef<Text>();
  render(<Text ref={textRef} />);
  if (!textRef.current) throw new Error("textRef is not attached");
  return Object.assign(textRef.current, { isConnected });
}

beforeEach(() => {
  jest.useFakeTimers();
  sendEvent.mockClear();
});

afterEach(() => jest.clearAllTimers());

it("sends no event before the native view can have mounted", () => {
  screenReader.moveFocus(renderElement({ isConnected: true }));

  expect(sendEvent).not.toHaveBeenCalled();
});

it("focuses the element after the delay", () => {
  const element = renderElement({ isConnected: true });

  screenReader.moveFocus(element);
  jest.runAllTimers();

  expect(sendEvent).toHaveBeenCalledWith(element, "focus");
});

it("sends no event to an element that has unmounted", () => {
  screenReader.moveFocus(renderElement({ isConnected: false }));
  jest.runAllTimers();

  expect(sendEvent).not.toHaveBeenCalled();
});
