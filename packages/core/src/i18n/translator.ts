import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import {
  parseIssueText,
  type CatalogueSection,
  type Language,
  type Message,
  type MessageArguments,
  type MessageKey,
} from '../common';

/** A noncharacter that stands for `{` in a parameter, so that no user's text reads as a placeholder. */
const ESCAPED_BRACE = '\uFDD0';

/** The messages of one language that one app loads. */
export interface Catalogue<Section extends CatalogueSection> {
  language: Language;
  sections: Record<'common' | Section, object>;
}

export type Translate<Section extends CatalogueSection = 'common'> = <
  Key extends MessageKey<Section>,
>(
  key: Key,
  ...args: MessageArguments<Key>
) => string;

export interface Translator<Section extends CatalogueSection = 'common'> {
  language: Language;
  /** Returns plain text. Escape it where HTML is built. */
  t: Translate<Section>;
  /** A code that this release does not know reads as a general error. */
  formatMessage: (message: Message) => string;
  /** Words the `message` of a zod issue. */
  formatIssue: (issueText: string) => string;
  /** `12,345.6`. A message gets the same with `{{count, number}}`. */
  formatNumber: (value: number) => string;
  /** `A, B and C` */
  formatList: (entries: readonly string[]) => string;
}

export function createTranslator<Section extends CatalogueSection>({
  language,
  sections,
}: Catalogue<Section>): Translator<Section> {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: sections } },
    initAsync: false,
    nsSeparator: false,
    interpolation: { escapeValue: false },
  });

  function formatMessage({ code, params = {} }: Message): string {
    const replace = mapValues(params, (value) =>
      typeof value === 'string' ? value.replaceAll('{', ESCAPED_BRACE) : value,
    );
    const count = typeof params.count === 'number' ? params.count : undefined;
    // `_other` stands in for a form that only millions take, such as the Spanish `_many`.
    const keys = [code, `${code}_other`, 'common.validation.invalid'];
    return instance.t(keys, { count, replace }).replaceAll(ESCAPED_BRACE, '{');
  }
  // An export or a list repeats these for each row, and a lookup in i18next takes microseconds.
  const formatConstantMessage = memoize((code: string) => formatMessage({ code }));
  const t = (code: string, params?: Message['params']) =>
    params ? formatMessage({ code, params }) : formatConstantMessage(code);

  // The decimal mark is a point in every language, as it is in scores and exports.
  const groupSeparator = t('common.format.groupSeparator');
  const numberFormat = new Intl.NumberFormat('en');
  const formatNumber = (value: number) =>
    numberFormat.format(value).replaceAll(',', groupSeparator);
  instance.services.formatter?.add('number', formatNumber);

  return {
    language,
    t,
    formatMessage,
    formatNumber,
    formatIssue: (issueText) =>
      formatMessage(parseIssueText(issueText) ?? { code: 'common.validation.invalid' }),
    formatList: (entries) =>
      entries.length < 2
        ? entries.join('')
        : t('common.format.list', {
            others: entries.slice(0, -1).join(', '),
            last: entries.slice(-1).join(''),
          }),
  };
}
