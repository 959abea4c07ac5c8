import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";

import { useTheme } from "@/components/use-theme";
import { useHideSplashScreen } from "@/features/shell/hooks/use-hide-splash-screen";

import { wrapInErrorBoundary } from "./wrap-in-error-boundary";

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe that starts anywhere goes back by default, even one that pans the map.
  fullScreenGestureEnabled: false,
};

// Every screen is pushed and none is a native modal, so a sheet is never hidden behind one.
export function StackNavigator(): ReactNode {
  const { color, isDark } = useTheme();
  const colors = { ...DefaultTheme.colors, background: color.background, card: color.background };
  useHideSplashScreen();

  return (
    <ThemeProvider value={{ ...DefaultTheme, dark: isDark, colors }}>
      <Stack screenOptions={SCREEN_OPTIONS} screenLayout={wrapInErrorBoundary} />
    </ThemeProvider>
  );
}
