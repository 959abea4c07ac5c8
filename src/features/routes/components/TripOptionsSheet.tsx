import Accessibility from "lucide-react-native/icons/accessibility";
import Clock from "lucide-react-native/icons/clock";
import CreditCard from "lucide-react-native/icons/credit-card";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ICON_DIVIDER_INDENT, MenuItem } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { Sheet } from "@/components/Sheet";
import { SwitchMenuItem } from "@/components/SwitchMenuItem";
import { useTripOptions, useTripOptionsUpdater } from "@/features/routes/hooks/use-trip-options";
import { formatPlannedTime } from "@/features/routes/lib/planned-time";
import { useLanguage } from "@/i18n/use-localize";

import { TravelerStepper } from "./TravelerStepper";

interface TripOptionsSheetProps {
  plannedAt?: Date;
  /** The number of routes that the current options leave. */
  routeCount: number;
  onEditTime: () => void;
  onClose: () => void;
}

/** Each change applies and is saved at once. */
export function TripOptionsSheet({
  plannedAt,
  routeCount,
  onEditTime,
  onClose,
}: TripOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = useTripOptions();
  const updateOptions = useTripOptionsUpdater();

  return (
    <Sheet
      title={t("routes.options.title")}
      onClose={onClose}
      footer={
        <Button label={t("routes.options.showRoutes", { count: routeCount })} onPress={onClose} />
      }
    >
      <MenuSection dividerIndent={ICON_DIVIDER_INDENT}>
        <MenuItem
          icon={Clock}
          title={t("routes.options.leave")}
          value={plannedAt ? formatPlannedTime(plannedAt, language) : t("routes.options.now")}
          onPress={onEditTime}
          testID="edit-time"
        />
        <MenuItem
          icon={Users}
          title={t("routes.options.travelers")}
          control={
            <TravelerStepper
              travelerCount={options.travelerCount}
              onChange={(travelerCount) => updateOptions({ travelerCount })}
            />
          }
        />
        <SwitchMenuItem
          icon={CreditCard}
          title={t("routes.options.cardOnly")}
          subtitle={t("routes.options.cardOnlyHint")}
          isOn={options.isCardOnly}
          onChange={(isCardOnly) => updateOptions({ isCardOnly })}
        />
        <SwitchMenuItem
          icon={Accessibility}
          title={t("routes.options.stepFree")}
          subtitle={t("routes.options.stepFreeHint")}
          isOn={options.isStepFree}
          onChange={(isStepFree) => updateOptions({ isStepFree })}
        />
      </MenuSection>
    </Sheet>
  );
}
