export { default } from "@/features/search/FilteredShopsScreen";
