/** Returns `Bath (X101)`, or the name alone for an area with no code. */
export function getAreaLabel({ name, code }: { name: string; code: string | null }): string {
  return code && code !== name ? `${name} (${code})` : name;
}
