export { default } from "@/features/diary/EditRecordScreen";
