import type { LucideIcon } from "lucide-react-native";
import Accessibility from "lucide-react-native/icons/accessibility";
import Clock from "lucide-react-native/icons/clock";
import CreditCard from "lucide-react-native/icons/credit-card";
import Users from "lucide-react-native/icons/users";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ChipGroup";
import { FilterChip } from "@/components/FilterChip";
import { useTripOptions, useTripOptionsUpdater } from "@/features/routes/hooks/use-trip-options";
import { formatPlannedTime } from "@/features/routes/lib/planned-time";
import { useLanguage } from "@/i18n/use-localize";

interface ActiveOptionChipsProps {
  plannedAt?: Date;
  onClearPlannedTime: () => void;
}

/** A chip for each trip option that differs from its default. A tap removes the option. */
export function ActiveOptionChips({
  plannedAt,
  onClearPlannedTime,
}: ActiveOptionChipsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { travelerCount, isCardOnly, isStepFree } = useTripOptions();
  const updateOptions = useTripOptionsUpdater();

  return (
    <ChipGroup>
      {plannedAt && (
        <OptionChip
          icon={Clock}
          label={formatPlannedTime(plannedAt, language)}
          onRemove={onClearPlannedTime}
        />
      )}
      {travelerCount > 1 && (
        <OptionChip
          icon={Users}
          label={t("routes.travelers", { count: travelerCount })}
          onRemove={() => updateOptions({ travelerCount: 1 })}
        />
      )}
      {isCardOnly && (
        <OptionChip
          icon={CreditCard}
          label={t("routes.options.cardOnly")}
          onRemove={() => updateOptions({ isCardOnly: false })}
        />
      )}
      {isStepFree && (
        <OptionChip
          icon={Accessibility}
          label={t("routes.options.stepFree")}
          onRemove={() => updateOptions({ isStepFree: false })}
        />
      )}
    </ChipGroup>
  );
}

interface OptionChipProps {
  icon: LucideIcon;
  label: string;
  onRemove: () => void;
}

function OptionChip({ icon, label, onRemove }: OptionChipProps): ReactNode {
  const { t } = useTranslation();

  return (
    <FilterChip
      icon={icon}
      label={label}
      trailingIcon={X}
      accessibilityLabel={t("routes.options.remove", { option: label })}
      onPress={onRemove}
    />
  );
}
