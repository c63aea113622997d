/** For a failure that the app recovers from. `context` says which operation failed. */
export function logError(context: string, error: unknown): void {
  console.warn(context, error);
}
