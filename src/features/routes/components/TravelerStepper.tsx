import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { createStylesHook } from "@/components/use-theme";

const MAX_TRAVELER_COUNT = 12;

interface TravelerStepperProps {
  travelerCount: number;
  onChange: (travelerCount: number) => void;
}

export function TravelerStepper({ travelerCount, onChange }: TravelerStepperProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t("routes.options.fewerTravelers")}
        isDisabled={travelerCount <= 1}
        onPress={() => onChange(travelerCount - 1)}
      />
      <AppText
        variant="controlLarge"
        accessibilityLabel={t("routes.travelers", { count: travelerCount })}
        aria-live="polite"
        style={styles.count}
      >
        {String(travelerCount)}
      </AppText>
      <IconButton
        icon={Plus}
        label={t("routes.options.moreTravelers")}
        isDisabled={travelerCount >= MAX_TRAVELER_COUNT}
        onPress={() => onChange(travelerCount + 1)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.pill,
    backgroundColor: color.surface,
  },
  count: { minWidth: space.xl, textAlign: "center" },
}));
