export { default } from "@/features/diary/GenreGraphScreen";
