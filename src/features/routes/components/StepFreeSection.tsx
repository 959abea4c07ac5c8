import Accessibility from "lucide-react-native/icons/accessibility";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { IconTile } from "@/components/IconTile";
import { MenuItem } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { Section } from "@/components/Section";
import { createStylesHook } from "@/components/use-theme";
import type { Tone } from "@/constants/theme";
import type { Route } from "@/features/content/schema";
import { formatStepFreeAccess } from "@/features/routes/lib/route-labels";
import { useLocalize } from "@/i18n/use-localize";

const ACCESS_TONES: Record<NonNullable<Route["stepFreeAccess"]>, Tone> = {
  yes: "success",
  unknown: "warning",
  no: "danger",
};

interface StepFreeSectionProps {
  route: Route;
}

export function StepFreeSection({ route }: StepFreeSectionProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const localize = useLocalize();
  const { stepFreeAccess = "unknown", stepFreeNotes = [] } = route;

  return (
    <Section label={t("routes.stepFree.label")}>
      <MenuSection>
        <MenuItem
          accessible
          leading={<IconTile icon={Accessibility} tone={ACCESS_TONES[stepFreeAccess]} />}
          title={formatStepFreeAccess(route, t)}
          subtitle={t(`routes.stepFree.advice.${stepFreeAccess}`)}
        />
        {stepFreeNotes.map((note, index) => (
          <AppText key={index} style={styles.note}>
            {localize(note)}
          </AppText>
        ))}
      </MenuSection>
    </Section>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  note: { paddingHorizontal: space.md, paddingVertical: space.sm },
}));
