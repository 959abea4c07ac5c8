import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { createStylesHook } from "@/components/use-theme";
import { LineBadge } from "@/features/content/components/LineBadge";
import type { ResolvedAction } from "@/features/recovery/lib/recovery-plan";
import { useLocalize } from "@/i18n/use-localize";

import { ContactCard } from "./ContactCard";

const MARKER_SIZE = 26;

interface ActionItemProps {
  action: ResolvedAction;
  index: number;
  onCall: (phoneNumber: string) => void;
}

export function ActionItem({ action, index, onCall }: ActionItemProps): ReactNode {
  const styles = useStyles();
  const localize = useLocalize();

  return (
    <View style={styles.item}>
      <View style={styles.marker}>
        <AppText variant="controlSmall" color="onInverseSurface">
          {String(index + 1)}
        </AppText>
      </View>
      <View style={styles.body}>
        <AppText variant="bodyLarge">{localize(action.text)}</AppText>
        {action.line && (
          <View style={styles.line}>
            <LineBadge line={action.line} />
          </View>
        )}
        {action.contact && <ContactCard contact={action.contact} onCall={onCall} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  item: { flexDirection: "row", gap: space.sm },
  marker: {
    alignItems: "center",
    justifyContent: "center",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    backgroundColor: color.inverseSurface,
  },
  body: { flex: 1, gap: space.xs, paddingTop: 1 },
  line: { flexDirection: "row" },
}));
