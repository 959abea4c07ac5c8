/** For a best-effort device call, whose failure the traveler can do nothing about. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
