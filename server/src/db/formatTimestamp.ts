/** Returns SQL that formats `column` as `Date.toISOString` does. `column` must be a constant. */
export function formatTimestamp(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}
