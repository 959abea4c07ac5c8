import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { EmptyView } from "./EmptyView";
import { Screen } from "./Screen";
import { ScrollBody } from "./ScrollBody";

interface MessageScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  footer: ReactNode;
}

/** A whole screen for one centered message and the buttons that lead away from it. */
export function MessageScreen({ footer, ...emptyViewProps }: MessageScreenProps): ReactNode {
  return (
    <Screen footer={footer}>
      <ScrollBody contentContainerStyle={styles.body}>
        <EmptyView {...emptyViewProps} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: "center" },
});
