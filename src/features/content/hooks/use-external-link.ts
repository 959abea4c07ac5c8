import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/services-context";

interface ExternalLink {
  openLink: () => Promise<void>;
  /** Set after the device has failed to open the link. It includes the address. */
  errorMessage?: string;
}

export function useExternalLink(url: string): ExternalLink {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  return {
    openLink: async () => setHasFailed(!(await linkOpener.openLink(url))),
    errorMessage: hasFailed ? t("content.linkFailed", { url }) : undefined,
  };
}
