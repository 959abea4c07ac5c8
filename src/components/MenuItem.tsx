import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { AppIcon } from "./AppIcon";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { SplitRow } from "./SplitRow";
import { createStylesHook } from "./use-theme";

/** The `dividerIndent` of a group whose items have an `icon`. */
export const ICON_DIVIDER_INDENT = 48;
/** The `dividerIndent` of a group whose items have an IconTile as `leading`. */
export const TILE_DIVIDER_INDENT = 68;

interface MenuItemProps extends Omit<ViewProps, "children"> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A control after the text. It wraps below the text when the row is too narrow. */
  control?: ReactNode;
  /** Displayed on a pressable item. Null removes the default chevron. */
  trailingIcon?: LucideIcon | null;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function MenuItem({
  title,
  subtitle,
  value,
  icon,
  leading,
  control,
  trailingIcon = ChevronRight,
  isDestructive,
  onPress,
  style,
  ...viewProps
}: MenuItemProps): ReactNode {
  const styles = useStyles();

  const content = (
    <>
      {leading}
      {icon && <AppIcon icon={icon} color="textSecondary" />}
      <SplitRow style={styles.body}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={isDestructive ? "primaryText" : "textPrimary"}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
        {control}
      </SplitRow>
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.item, style]} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable
      aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.item, style]}
      {...viewProps}
    >
      {content}
      {trailingIcon && <AppIcon icon={trailingIcon} size={18} color="textTertiary" />}
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ size, space }) => ({
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.mainButton,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  body: { flex: 1 },
  text: { flexShrink: 1 },
}));
