import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuItem } from "@/components/MenuItem";
import { useExternalLink } from "@/features/content/hooks/use-external-link";
import type { Source } from "@/features/content/schema";
import { formatDate } from "@/i18n/format";
import { useLanguage, useLocalize } from "@/i18n/use-localize";
import { isHttpsUrl } from "@/lib/https-url";
import { getLabel } from "@/lib/localized-text";

interface SourceLinkProps {
  source: Source;
}

/** A menu row with a source's publisher, subject and date. It opens an https page. */
export function SourceLink({ source }: SourceLinkProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { openLink, errorMessage } = useExternalLink(source.url);
  const title = localize(getLabel(source));
  const dateLabel = t("content.verified", { date: formatDate(source.verifiedAt, useLanguage()) });
  const subtitle = source.subject ? `${localize(source.subject)}\n${dateLabel}` : dateLabel;

  if (!isHttpsUrl(source.url)) return <MenuItem title={title} subtitle={subtitle} />;
  return (
    <MenuItem
      role="link"
      title={title}
      subtitle={errorMessage ?? subtitle}
      trailingIcon={ExternalLink}
      onPress={openLink}
    />
  );
}
