export { default } from "@/features/top/TopScreen";
