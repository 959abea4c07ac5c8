/** An absent `allowedValues` matches anything. A present one never matches an absent `value`. */
export function matchesConstraint<Value>(allowedValues?: Value[], value?: Value): boolean {
  if (!allowedValues) return true;
  return value !== undefined && allowedValues.includes(value);
}
