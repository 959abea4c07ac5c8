export { DestinationPickerScreen as default } from "@/features/destinations/components/DestinationPickerScreen";
