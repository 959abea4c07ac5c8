import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { useTheme } from "@/components/use-theme";
import { getMapColors } from "@/features/map/lib/map-colors";
import { getSymbolStyle, GLYPH_SIZE, type MapSymbol } from "@/features/map/lib/symbols";

interface SymbolViewProps {
  symbol: MapSymbol;
}

/** A decorative copy of a map symbol: the text beside it carries the meaning. */
export function SymbolView({ symbol }: SymbolViewProps): ReactNode {
  const { width, height, cornerRadius, background, foreground, text, glyph, ...borderStyle } =
    getSymbolStyle(symbol, getMapColors(useTheme()));

  return (
    <View
      aria-hidden
      style={[
        styles.symbol,
        borderStyle,
        {
          minWidth: width,
          minHeight: height,
          borderRadius: cornerRadius,
          backgroundColor: background,
        },
      ]}
    >
      {text ? (
        <AppText variant="controlSmall" style={{ color: foreground }}>
          {text}
        </AppText>
      ) : null}
      {glyph !== undefined && (
        <Svg width={GLYPH_SIZE} height={GLYPH_SIZE}>
          <Path d={glyph} fill={foreground} fillRule="evenodd" />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { alignItems: "center", justifyContent: "center" },
});
