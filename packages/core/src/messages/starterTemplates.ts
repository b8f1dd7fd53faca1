import type { Language } from '../common';
import type * as english from './en/starter-templates';

export type StarterTexts = typeof english;

export interface StarterItemText {
  /** Starts a section, which runs to the next heading. */
  heading?: string;
  label: string;
  guidance?: string;
  /** This list and the next are joined by `; `. */
  reasons?: string;
  options?: string;
}

const IMPORT_TEXTS_BY_LANGUAGE: Record<Language, () => Promise<StarterTexts>> = {
  en: () => import('./en/starter-templates'),
  es: () => import('./es/starter-templates'),
};

/** The starters are apart from the console's catalogue, so that only their picker downloads them. */
export function loadStarterTexts(language: Language): Promise<StarterTexts> {
  return IMPORT_TEXTS_BY_LANGUAGE[language]();
}
