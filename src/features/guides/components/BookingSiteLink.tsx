import ExternalLink from "lucide-react-native/icons/external-link";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";

import { MenuItem } from "@/components/MenuItem";
import { MODE_ICONS } from "@/features/content/components/mode-icons";
import { useExternalLink } from "@/features/content/hooks/use-external-link";
import type { Source } from "@/features/content/schema";
import { useLocalize } from "@/i18n/use-localize";
import { getLabel } from "@/lib/localized-text";

interface BookingSiteLinkProps {
  source: Source;
}

export function BookingSiteLink({ source }: BookingSiteLinkProps): ReactNode {
  const localize = useLocalize();
  const { openLink, errorMessage } = useExternalLink(source.url);

  return (
    <MenuItem
      role="link"
      icon={source.mode ? MODE_ICONS[source.mode] : Ticket}
      title={localize(getLabel(source))}
      subtitle={errorMessage ?? (source.subject && localize(source.subject))}
      trailingIcon={ExternalLink}
      onPress={openLink}
    />
  );
}
