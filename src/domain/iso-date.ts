/** The local date at `timestamp` as YYYY-MM-DD, which sorts and which every spreadsheet reads. */
export function formatIsoDate(timestamp: number): string {
  const date = new Date(timestamp);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}
