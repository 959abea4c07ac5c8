import type { LucideIcon } from "lucide-react-native";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import Clock from "lucide-react-native/icons/clock";
import Moon from "lucide-react-native/icons/moon";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconLabel } from "@/components/IconLabel";
import { createStylesHook } from "@/components/use-theme";
import type { ColorToken } from "@/constants/theme";
import type { ServiceStatus } from "@/features/routes/lib/service-status";
import { formatConnectionWarning, formatServiceStatus } from "@/features/routes/lib/status-labels";
import { useLanguage } from "@/i18n/use-localize";

const STATUS_APPEARANCES: Record<ServiceStatus["kind"], { icon: LucideIcon; color: ColorToken }> = {
  unknown: { icon: CircleQuestionMark, color: "textSecondary" },
  all_day: { icon: Clock, color: "successText" },
  running: { icon: Clock, color: "successText" },
  next_departure: { icon: Clock, color: "textPrimary" },
  ending_soon: { icon: Moon, color: "warningText" },
  last_departure: { icon: Moon, color: "warningText" },
  not_running: { icon: CircleSlash, color: "primaryText" },
};

interface ServiceStatusLabelProps {
  status: ServiceStatus;
}

export function ServiceStatusLabel({ status }: ServiceStatusLabelProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = formatServiceStatus(status, t, useLanguage());
  const warning = formatConnectionWarning(status, t);

  return (
    <View style={styles.lines}>
      <IconLabel label={label} {...STATUS_APPEARANCES[status.kind]} />
      {warning !== undefined && (
        <IconLabel icon={TriangleAlert} label={warning} color="warningText" />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  lines: { gap: space.xs },
}));
