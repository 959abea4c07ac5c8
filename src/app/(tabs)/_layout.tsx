export { TabNavigator as default } from "@/features/shell/components/TabNavigator";
