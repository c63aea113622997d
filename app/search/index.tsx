export { default } from "@/features/search/SearchFilterScreen";
