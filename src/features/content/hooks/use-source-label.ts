import { useTranslation } from "react-i18next";

import { findPrimarySource, type SourcedEntity } from "@/features/content/lib/sources";
import { useContent } from "@/features/content/stores/content-store";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/use-localize";
import { getLabel, localizeText } from "@/lib/localized-text";

/** Returns "publisher · date" for a route or guide. */
export function useSourceLabel(entity: SourcedEntity): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const source = findPrimarySource(useContent(), entity);
  const date = formatDate(entity.verifiedAt, language);

  if (!source) return t("content.verified", { date });
  return `${localizeText(getLabel(source), language)} · ${date}`;
}
