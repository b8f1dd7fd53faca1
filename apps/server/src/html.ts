import escape from 'lodash/escape.js';

/** Markup that is safe to send as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | false | Html | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** A template tag that escapes every value that is not itself `Html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderValue)) };
}
