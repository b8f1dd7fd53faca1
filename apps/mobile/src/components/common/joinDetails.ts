/** Joins the non-empty `parts` into one secondary line: `North Clinic · Today 09:31`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
