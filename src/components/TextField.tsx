import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { TEXT_VARIANTS } from "@/constants/typography";

import { AppText } from "./AppText";
import { IconLabel } from "./IconLabel";
import { createStylesHook, useTheme } from "./use-theme";

const { fontFamily, fontSize } = TEXT_VARIANTS.bodyLarge;

export interface TextFieldProps extends Omit<TextInputProps, "onBlur" | "onFocus" | "style"> {
  label: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

/** A form input with its label above and its error below. */
export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { color } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{label}</AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage}
        placeholderTextColor={color.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <View accessible role="alert" aria-live="polite">
          <IconLabel icon={TriangleAlert} label={errorMessage} color="primaryText" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius, size, space }) => ({
  field: { gap: 6 },
  input: {
    minHeight: size.touchTarget,
    padding: space.sm,
    borderWidth: 2,
    borderColor: color.surface,
    borderRadius: radius.button,
    backgroundColor: color.surface,
    fontFamily,
    fontSize,
    color: color.textPrimary,
  },
  multiline: { minHeight: 92, maxHeight: 160, textAlignVertical: "top" },
  focused: { borderColor: color.textPrimary },
  invalid: { borderColor: color.primaryText },
}));
