import memoize from 'lodash/memoize.js';

/** Folds letter case, white space and apostrophes. Accents and leading zeros stay significant. */
export function getMatchKey(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/[‘’]/g, "'").trim().normalize().toUpperCase();
}

/** Identifies an area within its site: by its code, or by its group and name where it has none. */
export function getAreaMatchKey(area: {
  name: string;
  code: string | null;
  groupName: string | null;
}): string {
  const codeKey = getMatchKey(area.code ?? '');
  return codeKey
    ? `code:${codeKey}`
    : `name:${getMatchKey(area.groupName ?? '')}\n${getMatchKey(area.name)}`;
}

/** Returns a function that gives the first spelling of a name, among `knownNames` and its calls. */
export function createSpellingResolver(knownNames: readonly (string | null)[]) {
  const spellingByKey = new Map<string, string>();
  function resolveSpelling(name: string): string {
    const key = getMatchKey(name);
    const spelling = spellingByKey.get(key) ?? name;
    spellingByKey.set(key, spelling);
    return spelling;
  }
  for (const name of new Set(knownNames)) if (name) resolveSpelling(name);
  // An import resolves the same few names for each of its rows.
  return memoize(resolveSpelling);
}
