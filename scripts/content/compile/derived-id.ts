import { createHash } from "node:crypto";

const DIGEST_LENGTH = 6;

/**
 * Returns `name` with a short digest of `qualifiers`. Spelled out, they would add 5% to the bundle.
 * `compileRoutes` reports a collision as one id with different content.
 */
export function deriveId(name: string, qualifiers: (string | undefined)[]): string {
  if (qualifiers.length === 0) return name;
  const digest = createHash("sha256").update(qualifiers.join("/")).digest("hex");
  return `${name}-${digest.slice(0, DIGEST_LENGTH)}`;
}
