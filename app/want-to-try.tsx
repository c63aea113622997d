export { default } from "@/features/saved/SavedShopsScreen";
