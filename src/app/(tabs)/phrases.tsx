export { PhrasesScreen as default } from "@/features/phrases/components/PhrasesScreen";
