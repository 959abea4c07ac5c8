import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppIcon } from "./AppIcon";
import { AppPressable } from "./AppPressable";

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  testID,
}: IconButtonProps): ReactNode {
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      style={styles.button}
    >
      <AppIcon icon={icon} size={24} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
