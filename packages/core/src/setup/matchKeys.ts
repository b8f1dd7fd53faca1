/** Folds letter case, white space and apostrophes. Accents and leading zeros stay significant. */
export function getMatchKey(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/[‘’]/g, "'").trim().normalize().toUpperCase();
}

/** Identifies an area within its site: by its code, or by its name where it has no code. */
export function getAreaMatchKey({ name, code }: { name: string; code: string | null }): string {
  const codeKey = getMatchKey(code ?? '');
  return codeKey ? `code:${codeKey}` : `name:${getMatchKey(name)}`;
}
