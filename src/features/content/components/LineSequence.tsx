import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/AppIcon";
import type { ColorToken } from "@/constants/theme";
import { getRideLines, type Itinerary } from "@/features/content/lib/itinerary";

import { LineBadge } from "./LineBadge";

interface LineSequenceProps {
  itinerary: Itinerary;
  separatorColor?: ColorToken;
}

/** The badges of a route's lines, in travel order. Renders nothing if the bundle has no lines. */
export function LineSequence({
  itinerary,
  separatorColor = "textTertiary",
}: LineSequenceProps): ReactNode {
  const lines = getRideLines(itinerary);
  if (lines.length === 0) return null;

  return (
    <View style={styles.sequence}>
      {lines.map((line, index) => (
        <Fragment key={index}>
          {index > 0 && <AppIcon icon={ChevronRight} size={14} color={separatorColor} />}
          <LineBadge line={line} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sequence: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, alignItems: "center", gap: 4 },
});
