import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { MenuSection } from "@/components/MenuSection";
import type { Phrase } from "@/features/content/schema";

import { PhraseRow } from "./PhraseRow";

const PAGE_SIZE = 20;

interface PhraseMenuProps {
  phrases: Phrase[];
  onSelect: (phrase: Phrase) => void;
}

/** Phrases for a Sheet. A sheet is not virtualized, so the rows are rendered a page at a time. */
export function PhraseMenu({ phrases, onSelect }: PhraseMenuProps): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  return (
    <>
      <MenuSection>
        {phrases.slice(0, rowCount).map((phrase) => (
          <PhraseRow key={phrase.id} phrase={phrase} onSelect={onSelect} />
        ))}
      </MenuSection>
      {phrases.length > rowCount && (
        <Button
          variant="secondary"
          size="medium"
          label={t("phrases.showMore")}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
