import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { insertWordJoiners } from "@/lib/hangul";

import { flushPromises } from "./render-app";

/** Returns `text` as AppText renders it. Use it to query Korean text, which differs on Android. */
export function getRenderedText(text: string) {
  return Platform.OS === "android" ? insertWordJoiners(text) : text;
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPromises();
}

export async function pressButton(name: string | RegExp) {
  await pressControl("button", name);
}
