import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { MessageScreen } from "@/components/MessageScreen";
import { navigateHome } from "@/lib/navigation";

/** Replaces one screen that threw while rendering. The rest of the app keeps running. */
export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  function returnHome(): void {
    // `navigateHome` dispatches a stack action, which the tab navigator ignores.
    if (router.canDismiss()) navigateHome();
    else router.navigate("/");
    // A tab stays mounted, so its boundary has to be reset.
    resetErrorBoundary();
  }

  return (
    <MessageScreen
      icon={TriangleAlert}
      title={t("shell.renderError.title")}
      message={t("shell.renderError.message")}
      footer={<Button label={t("common.home")} onPress={returnHome} />}
    />
  );
}
