import escapeRegExp from 'lodash/escapeRegExp.js';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const KEY_LITERAL = /['"`]((?:common|console|phone|server)\.(?:[\w.-]|\$\{.*?\})+)['"`]/g;
const MAX_CHECKED_COUNT = 1000;

function listEntries(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]: [string, object | string]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

/** `count` is left out for a plural form, which may spell the number or omit it. */
function listPlaceholders(key: string, text: string): string {
  const placeholders = uniq(text.match(PLACEHOLDER) ?? []).sort();
  return placeholders
    .filter((placeholder) => !(PLURAL_SUFFIX.test(key) && /^{{count\b/.test(placeholder)))
    .join(' ');
}

/** Compares the keys, plural forms and placeholders of `translation` with those of `english`. */
export function findTranslationProblems(
  english: object,
  translation: object,
  language: string,
): string[] {
  const pluralRules = new Intl.PluralRules(language);
  const pluralForms = uniq(range(MAX_CHECKED_COUNT).map((count) => pluralRules.select(count)));
  const englishTextByKey = new Map(listEntries(english));
  const textByKey = new Map(listEntries(translation));
  const expectedKeys = [...englishTextByKey.keys()].flatMap((key) =>
    [...pluralForms, 'other'].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
  );

  return uniq([...expectedKeys, ...textByKey.keys()]).flatMap((key) => {
    const text = textByKey.get(key);
    const englishText =
      englishTextByKey.get(key) ?? englishTextByKey.get(key.replace(PLURAL_SUFFIX, '_other'));
    if (!text) return `${language}: ${key} is missing`;
    if (!englishText) return `${language}: ${key} is not an English key`;
    const [expected, actual] = [listPlaceholders(key, englishText), listPlaceholders(key, text)];
    return expected === actual
      ? []
      : `${language}: ${key} must have [${expected}], got [${actual}]`;
  });
}

/** A key is used if `source` has it in a string, where `${…}` matches any name. */
export function findUnusedKeys(english: object, source: string): string[] {
  const literals = new Set(Array.from(source.matchAll(KEY_LITERAL), (match) => match[1] ?? ''));
  const patterns = [...literals]
    .filter((literal) => literal.includes('${'))
    .map((literal) => literal.split(/\$\{.*?\}/).map(escapeRegExp))
    .map((parts) => new RegExp(`^${parts.join('[^.]+')}$`));
  return uniq(listEntries(english).map(([key]) => key.replace(PLURAL_SUFFIX, ''))).filter(
    (key) => !literals.has(key) && !patterns.some((pattern) => pattern.test(key)),
  );
}
