export { HistoryScreen as default } from "@/features/settings/components/HistoryScreen";
