/** HH:MM from a 24-hour time as a person typed it, such as 7:30, 07.30 or 730. */
export function readTime(typed: string): string | null {
  const [, hours, minutes] = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)$/.exec(typed.trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : null;
}
