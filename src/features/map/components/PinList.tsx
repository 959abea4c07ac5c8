import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MenuSection } from "@/components/MenuSection";
import { Section } from "@/components/Section";
import type { Coordinate, Pin } from "@/features/content/schema";
import { measureDistance } from "@/features/map/lib/projection";

import { PinRow } from "./PinRow";

const DIVIDER_INDENT = 60;

interface PinListProps {
  pins: Pin[];
  selectedPinIndex: number;
  position?: Coordinate;
  onSelectPin: (pinIndex: number) => void;
}

export function PinList({
  pins,
  selectedPinIndex,
  position,
  onSelectPin,
}: PinListProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Section label={t("map.pins.title")}>
      <View role="radiogroup" aria-label={t("map.pins.title")}>
        <MenuSection dividerIndent={DIVIDER_INDENT}>
          {pins.map((pin, pinIndex) => (
            <PinRow
              key={pinIndex}
              pin={pin}
              pinIndex={pinIndex}
              isSelected={pinIndex === selectedPinIndex}
              distanceMeters={position && measureDistance(position, pin)}
              onPress={() => onSelectPin(pinIndex)}
            />
          ))}
        </MenuSection>
      </View>
    </Section>
  );
}
