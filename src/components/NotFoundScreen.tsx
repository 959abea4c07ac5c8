import Signpost from "lucide-react-native/icons/signpost";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { navigateHome } from "@/lib/navigation";

import { Button } from "./Button";
import { MessageScreen } from "./MessageScreen";

/** For a link with an unknown path or id. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <MessageScreen
      icon={Signpost}
      title={t("common.notFound.title")}
      message={t("common.notFound.message")}
      footer={<Button label={t("common.home")} onPress={navigateHome} />}
    />
  );
}
