import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { useAccessibilityFocus } from "@/components/use-accessibility-focus";
import { createStylesHook } from "@/components/use-theme";
import type { ColorToken } from "@/constants/theme";
import { useMeasuredSize } from "@/features/phrases/hooks/use-measured-size";
import { fitParagraphs, type Paragraph } from "@/features/phrases/lib/text-layout";

/** A larger caption would take the space of the text above it. */
const MAX_CAPTION_SCALE = 1.5;

export interface ColoredParagraph extends Paragraph {
  color?: ColorToken;
}

interface FittedTextProps {
  paragraphs: ColoredParagraph[];
  /** The translation, in small text under the paragraphs. */
  caption?: string;
}

/** Displays `paragraphs` as large as the available space allows. */
export function FittedText({ paragraphs, caption }: FittedTextProps): ReactNode {
  const styles = useStyles();
  const [box, measureBox] = useMeasuredSize();
  const firstParagraphRef = useAccessibilityFocus(paragraphs.map(({ text }) => text).join());
  const layout = fitParagraphs(paragraphs, box);
  // The text rests on the caption. A transform centers both without causing another layout.
  const centering = { transform: [{ translateY: (layout.height - box.height) / 2 }] };

  return (
    <View style={styles.container}>
      <View onLayout={measureBox} testID="fitted-text-box" style={styles.box}>
        <View style={[styles.paragraphs, centering]}>
          {layout.paragraphs.map(({ lines, style }, index) => (
            <AppText
              key={index}
              ref={index === 0 ? firstParagraphRef : undefined}
              variant="instruction"
              color={paragraphs[index]?.color}
              accessibilityLabel={paragraphs[index]?.text}
              allowFontScaling={false}
              testID="fitted-paragraph"
              style={[styles.paragraph, style]}
            >
              {lines.join("\n")}
            </AppText>
          ))}
        </View>
      </View>
      {caption !== undefined && (
        <AppText
          variant="bodyLarge"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          style={centering}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  container: { flex: 1, gap: space.sm },
  box: { flex: 1 },
  // Absolute, so that the size of the text never changes the box that it is computed from.
  paragraphs: { position: "absolute", left: 0, right: 0, bottom: 0 },
  paragraph: { letterSpacing: 0 },
}));
