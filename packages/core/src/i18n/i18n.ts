import memoize from 'lodash/memoize.js';
import { DEFAULT_LOCALE, type CatalogueSection } from '../common';
import { createTimeFormatter, type RegionalSettings, type TimeFormatter } from './timeFormatter';
import { createTranslator, type Catalogue, type Translator } from './translator';

export type { RegionalSettings };

/** Words everything for one reader: their language, with their organisation's formats and zone. */
export interface I18n<Section extends CatalogueSection = 'common'>
  extends Translator<Section>, TimeFormatter, RegionalSettings {}

const getTranslator = memoize(createTranslator<CatalogueSection>);

/** Leave out the organisation's settings where it is not known, as before sign-in. */
export function createI18n<Section extends CatalogueSection>(
  catalogue: Catalogue<Section>,
  { locale, timeZone }: RegionalSettings = { locale: DEFAULT_LOCALE, timeZone: 'UTC' },
): I18n<Section> {
  const translator = getTranslator(catalogue as Catalogue<CatalogueSection>);
  const timeFormatter = createTimeFormatter(translator, { locale, timeZone });
  return { ...translator, ...timeFormatter, locale, timeZone };
}
