export { default } from "@/features/places/ChangePlaceScreen";
