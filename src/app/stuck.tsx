export { StuckScreen as default } from "@/features/recovery/components/StuckScreen";
