export { default } from "@/features/permissions/PermissionGateScreen";
