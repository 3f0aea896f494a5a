/** Joins the parts of a caption with " · ", leaving out the absent ones. */
export function joinParts(parts: (string | false | 0 | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
