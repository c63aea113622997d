export { default } from "@/features/settings/HiddenShopsScreen";
