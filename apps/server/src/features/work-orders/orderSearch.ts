import { parseOrderNumber } from '@tallywalk/core';
import { eq, or, sql, type SQL } from 'drizzle-orm';
import { workOrders } from '../../db/schema';

/** Accents, punctuation, and a space before a number, as `createSearch` ignores them. */
const IGNORED_PATTERN = '[\u0300-\u036F\u2010-\u2027¡¿!-/:-@[-`{-~]| (?=[0-9])';
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const SEARCHED_TEXT = sql`concat_ws(E'\n',
  work_orders.title, work_orders.description, work_orders.requester ->> 'name',
  (select name from sites where (org_id, id) = (work_orders.org_id, work_orders.site_id)),
  (select concat_ws(' ', name, code) from areas
    where (org_id, id) = (work_orders.org_id, work_orders.area_id)))`;

/** The result has none of LIKE's special characters. */
function foldText(text: SQL | string): SQL {
  return sql`lower(regexp_replace(normalize(${text}::text, NFD), ${IGNORED_PATTERN}, '', 'g'))`;
}

function matchText(search: string): SQL {
  const patterns = search
    .split(/\s+/)
    .filter((word) => LETTER_OR_DIGIT.test(word))
    .map((word) => sql`'%' || ${foldText(word)} || '%'`);
  return patterns.length > 0
    ? sql`${foldText(SEARCHED_TEXT)} like all (array[${sql.join(patterns, sql`, `)}])`
    : sql`strpos(${SEARCHED_TEXT}, ${search}) > 0`;
}

/** Matches the orders that have every word. `208` also finds that number, and `#208` only it. */
export function matchSearch(search: string): SQL | undefined {
  const number = parseOrderNumber(search);
  if (number === null) return matchText(search);
  return or(eq(workOrders.number, number), search.startsWith('#') ? undefined : matchText(search));
}
