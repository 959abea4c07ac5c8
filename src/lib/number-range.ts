export interface NumberRange {
  min: number;
  max: number;
}

// English and Korean group digits alike. One instance is reused: construction is slow on Hermes.
const numberFormat = new Intl.NumberFormat("en-US");

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatWon(amountKrw: number): string {
  return `₩${formatNumber(amountKrw)}`;
}

/** Returns "min–max", or one value if both are equal. */
export function formatRange(
  { min, max }: NumberRange,
  formatValue: (value: number) => string = formatNumber,
): string {
  return min === max ? formatValue(min) : `${formatValue(min)}–${formatValue(max)}`;
}

export function formatFareRange(fareRange: NumberRange): string {
  return formatRange(fareRange, formatWon);
}
