export { default } from "@/features/diary/HistoryScreen";
