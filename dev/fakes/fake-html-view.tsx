import { createRef, useImperativeHandle, type ComponentType, type ReactNode } from "react";
import { View } from "react-native";

import type { HtmlViewProps } from "@/services/html-view";

interface FakeHtmlView {
  HtmlView: ComponentType<HtmlViewProps>;
  /** What the app has posted to the page, oldest first. */
  receivedMessages: string[];
  /** Returns the props of the mounted view, through which a test emits page events. */
  getProps: () => HtmlViewProps;
}

export function createFakeHtmlView(): FakeHtmlView {
  const receivedMessages: string[] = [];
  const propsRef = createRef<HtmlViewProps>();

  function HtmlView(props: HtmlViewProps): ReactNode {
    useImperativeHandle(propsRef, () => props);
    useImperativeHandle(props.ref, () => ({
      postMessage: (message) => void receivedMessages.push(message),
    }));
    return <View accessible role="img" aria-label={props.label} />;
  }

  function getProps(): HtmlViewProps {
    if (!propsRef.current) throw new Error("HtmlView is not mounted");
    return propsRef.current;
  }

  return { HtmlView, receivedMessages, getProps };
}
