import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuItem } from "@/components/MenuItem";
import type { Pin } from "@/features/content/schema";
import { formatMeters } from "@/features/map/lib/format-meters";
import { getLabelTexts } from "@/features/map/lib/marker";
import { getPinLetter } from "@/features/map/lib/symbols";
import { useLanguage } from "@/i18n/use-localize";
import { getLabel } from "@/lib/localized-text";

import { SymbolView } from "./SymbolView";

interface PinRowProps {
  pin: Pin;
  pinIndex: number;
  isSelected: boolean;
  distanceMeters?: number;
  onPress: () => void;
}

export function PinRow({
  pin,
  pinIndex,
  isSelected,
  distanceMeters,
  onPress,
}: PinRowProps): ReactNode {
  const { t } = useTranslation();
  const { title, subtitle } = getLabelTexts(getLabel(pin), useLanguage());
  const details = [subtitle, pin.isApproximate && t("map.pins.approximate")].filter(Boolean);
  const distance = distanceMeters === undefined ? undefined : formatMeters(distanceMeters);
  const spokenParts = [
    t("map.pins.spokenLetter", { letter: getPinLetter(pinIndex) }),
    title,
    ...details,
    distance && t("map.pins.spokenDistance", { distance }),
  ];

  return (
    <MenuItem
      role="radio"
      aria-checked={isSelected}
      aria-label={spokenParts.filter(Boolean).join(", ")}
      leading={<SymbolView symbol={{ kind: "pin", pinIndex, isSelected }} />}
      title={title}
      subtitle={details.join(" · ") || undefined}
      value={distance}
      trailingIcon={null}
      onPress={onPress}
      testID={`pin-row-${pinIndex}`}
    />
  );
}
