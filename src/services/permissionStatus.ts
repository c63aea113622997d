/** "undetermined" means that the system will still show its prompt. */
export type PermissionStatus = "granted" | "denied" | "undetermined";
