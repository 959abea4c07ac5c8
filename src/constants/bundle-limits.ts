export const MAX_BUNDLE_BYTES = 10_000_000;

/** Covers the whole download, from the request to the last byte. */
export const BUNDLE_TIMEOUT_MS = 10_000;
