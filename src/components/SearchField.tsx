import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { TEXT_VARIANTS } from "@/constants/typography";

import { AppIcon } from "./AppIcon";
import { IconButton } from "./IconButton";
import { createStylesHook, useTheme } from "./use-theme";

const MAX_QUERY_LENGTH = 80;
const { fontFamily, fontSize } = TEXT_VARIANTS.bodyLarge;

interface SearchFieldProps {
  /** Also the field's label for screen readers. */
  placeholder: string;
  /** Pass back the text of `onChangeQuery` unmodified: a rewrite interrupts Hangul composition. */
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ placeholder, query, onChangeQuery }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { color } = useTheme();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <AppIcon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={color.textSecondary}
        value={query}
        onChangeText={onChangeQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={TEXT_VARIANTS.controlLarge.maxScale}
        testID="search-field"
        style={styles.input}
      />
      {query !== "" && (
        <IconButton icon={X} label={t("common.clearText")} onPress={() => onChangeQuery("")} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius, size, space }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.sm,
    borderWidth: 2,
    borderColor: color.surface,
    borderRadius: radius.button,
    backgroundColor: color.surface,
  },
  focused: { borderColor: color.textPrimary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    fontFamily,
    fontSize,
    color: color.textPrimary,
  },
}));
