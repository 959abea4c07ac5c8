import { fireEvent, screen } from "@testing-library/react-native";
import { Profiler } from "react";

import { ShowKoreanScreen } from "@/features/phrases/components/ShowKoreanScreen";

import { renderInApp } from "./support/render-in-app";

it("opens Show Korean in two commits: the mount and the measured layout", async () => {
  const recordCommit = jest.fn();
  const layout = { width: 350, height: 600 };

  await renderInApp(
    <Profiler id="show-korean" onRender={recordCommit}>
      <ShowKoreanScreen phraseId="phrase" />
    </Profiler>,
  );
  fireEvent(screen.getByTestId("fitted-text-box"), "layout", { nativeEvent: { layout } });

  expect(recordCommit).toHaveBeenCalledTimes(2);
});
