const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a typed non-negative number with a decimal point or comma. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const compactText = text.trim().replace(/\s*([.,])\s*/, '$1');
  return DECIMAL_PATTERN.test(compactText) ? Number(compactText.replace(',', '.')) : null;
}
