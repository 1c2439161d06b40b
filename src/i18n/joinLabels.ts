/** Joins the visible texts of one element into its screen reader label. */
export function joinLabels(...labels: (string | null | undefined)[]): string {
  return labels.filter(Boolean).join(', ');
}
