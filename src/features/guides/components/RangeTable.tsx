import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { RangeText } from "@/components/RangeText";
import { SplitRow } from "@/components/SplitRow";
import { createStylesHook } from "@/components/use-theme";
import type { GuideRange } from "@/features/content/schema";
import { useLocalize } from "@/i18n/use-localize";

interface RangeTableProps {
  ranges: GuideRange[];
}

export function RangeTable({ ranges }: RangeTableProps): ReactNode {
  const styles = useStyles();
  const localize = useLocalize();

  return (
    <Card variant="filled" style={styles.table}>
      {ranges.map((range, index) => (
        <SplitRow key={index} accessible style={[styles.row, index > 0 && styles.divided]}>
          <AppText style={styles.label}>{localize(range.label)}</AppText>
          <RangeText range={range} unit={range.unit} variant="bodyStrong" />
        </SplitRow>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ color, space }) => ({
  table: { gap: 0, paddingVertical: 2 },
  row: { paddingVertical: space.sm },
  divided: { borderTopWidth: 1, borderTopColor: color.border },
  // A long label wraps beside its figure until the figure needs more than half of the row.
  label: { flexBasis: "45%", flexGrow: 1 },
}));
