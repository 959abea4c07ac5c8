import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { MessageScreen } from "@/components/MessageScreen";
import { HOTLINE_NUMBER } from "@/constants/help-numbers";
import { useHideSplashScreen } from "@/features/shell/hooks/use-hide-splash-screen";

export function StartupErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useHideSplashScreen();

  return (
    <MessageScreen
      icon={TriangleAlert}
      title={t("shell.startupError.title")}
      message={t("shell.startupError.message", { phoneNumber: HOTLINE_NUMBER })}
      footer={<Button label={t("shell.startupError.retry")} onPress={retry} />}
    />
  );
}
