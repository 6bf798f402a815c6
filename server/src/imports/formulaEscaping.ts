// A spreadsheet runs a cell that starts with one of these characters as a formula. Text that already
// starts with apostrophes gets one more, so that unescaping restores it exactly.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text
}

/** Also unwraps `="0123"`, which other programs write to keep a leading zero. */
export function unescapeFormula(text: string): string {
  if (text.startsWith("'") && FORMULA_PATTERN.test(text)) return text.slice(1)
  return text.replace(/^="([^"]*)"$/, "$1")
}
