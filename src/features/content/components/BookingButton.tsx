import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { useExternalLink } from "@/features/content/hooks/use-external-link";
import { findLinkSource } from "@/features/content/lib/sources";
import { useContent } from "@/features/content/stores/content-store";
import { useLocalize } from "@/i18n/use-localize";
import { getLabel } from "@/lib/localized-text";

interface BookingButtonProps {
  url: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless `url` is the https URL of a source in the bundle. */
export function BookingButton({ url, style }: BookingButtonProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { openLink, errorMessage } = useExternalLink(url);
  const source = findLinkSource(useContent(), url);
  if (!source) return null;

  return (
    <View style={[styles.container, style]}>
      <Button
        role="link"
        variant="outline"
        size="medium"
        label={t("content.bookOn", { site: localize(getLabel(source)) })}
        trailingIcon={ExternalLink}
        onPress={openLink}
      />
      {errorMessage !== undefined && (
        <AppText variant="caption" color="warningText" role="alert" selectable>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
});
