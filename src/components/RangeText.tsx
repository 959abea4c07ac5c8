import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ColorToken } from "@/constants/theme";
import type { TextVariant } from "@/constants/typography";
import { formatSpokenRange, formatTimeRange } from "@/i18n/format";
import { formatFareRange, type NumberRange } from "@/lib/number-range";

import { AppText } from "./AppText";

interface RangeTextProps {
  range: NumberRange;
  unit: "krw" | "minutes";
  variant?: TextVariant;
  color?: ColorToken;
}

/** A fare or time range, which screen readers read as "from … to …". */
export function RangeText({ range, unit, variant, color }: RangeTextProps): ReactNode {
  const { t } = useTranslation();

  return (
    <AppText variant={variant} color={color} accessibilityLabel={formatSpokenRange(range, unit, t)}>
      {unit === "krw" ? formatFareRange(range) : formatTimeRange(range, t)}
    </AppText>
  );
}
