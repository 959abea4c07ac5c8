import Moon from "lucide-react-native/icons/moon";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconLabel } from "@/components/IconLabel";
import { RangeText } from "@/components/RangeText";
import { SplitRow } from "@/components/SplitRow";
import { createStylesHook } from "@/components/use-theme";
import type { FareQuote } from "@/features/routes/lib/fares";
import { formatParty, formatSurcharge } from "@/features/routes/lib/route-labels";

interface FareNotesProps {
  quote: FareQuote;
}

/** The party's total and the night surcharge, where they apply. The parent supplies the gaps. */
export function FareNotes({ quote }: FareNotesProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const party = formatParty(quote, t);
  const surcharge = formatSurcharge(quote, t);

  return (
    <>
      {party !== undefined && (
        <SplitRow style={styles.total}>
          <IconLabel icon={Users} label={party} color="textPrimary" />
          <RangeText range={quote.partyFare} unit="krw" variant="bodyStrong" />
        </SplitRow>
      )}
      {surcharge !== undefined && <IconLabel icon={Moon} label={surcharge} variant="caption" />}
    </>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  total: {
    columnGap: space.xxs,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.badge,
    backgroundColor: color.surface,
  },
}));
