export { AppShell as default } from "@/features/shell/components/AppShell";
export { StartupErrorScreen as ErrorBoundary } from "@/features/shell/components/StartupErrorScreen";

// Puts Home under a screen that a link opens, so that going back stays in the app.
export const unstable_settings = { anchor: "(tabs)" };
