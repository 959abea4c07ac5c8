export { LodgingScreen as default } from "@/features/lodging/components/LodgingScreen";
