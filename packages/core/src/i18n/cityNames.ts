import type { Language } from '../common';
import cityNames from '../time-zones/cityNames.json' with { type: 'json' };

/** Maps the English name in a zone's identifier to each language's name, where they differ. */
const CITY_NAMES: Record<Language, Partial<Record<string, string>>> = cityNames;

/** Returns `undefined` for a zone that is not named after a city, such as `UTC`. */
export function findCityName(timeZone: string, language: Language): string | undefined {
  const englishName = /^(?!Etc\/).+\/(.+)$/.exec(timeZone)?.[1]?.replaceAll('_', ' ');
  return englishName && (CITY_NAMES[language][englishName] ?? englishName);
}
