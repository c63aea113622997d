export { default } from "@/features/diary/ShareRecordScreen";
