export { LodgingFormScreen as default } from "@/features/lodging/components/LodgingFormScreen";
