export { default } from "@/features/diary/NewRecordScreen";
