export { default } from "@/features/map/RouteScreen";
