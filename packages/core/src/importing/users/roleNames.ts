import compact from 'lodash/compact.js';
import memoize from 'lodash/memoize.js';
import orderBy from 'lodash/orderBy.js';
import type { Role } from '../../accounts';
import { createWordParser, normaliseWords } from '../sheets/cellText';
import { listColumnValues, type SheetRow } from '../sheets/sheet';

export const parseRole = createWordParser<Role>({
  inspector: 'inspector, inspectors, auditor, inspectora, auditora',
  assignee: `assignee, assignees, cleaner, cleaners, janitor, custodian, housekeeper, technician,
    maintenance, responsable, limpiador, limpiadora, conserje, técnico, técnica, mantenimiento`,
  supervisor: 'supervisor, supervisors, supervisora',
  admin: 'admin, administrator, administrador, administradora',
  client: 'client, customer, cliente',
});

/** Under these headings, `Admin` or `Supervisor` is a department or another person. */
const NON_ROLE_HEADING =
  /^(?:department|dept|team|reports to|(?:line )?manager|supervisor|departamento|equipo|jefe)\b/;

/**
 * Returns the one of `columnIndexes` with the most role names, or `undefined` where none has any.
 * A column that names a client comes first, because any other role gives a client staff access.
 */
export function findRoleColumn(
  rows: SheetRow[],
  headerCells: string[],
  columnIndexes: number[],
): number | undefined {
  const parseRoleOnce = memoize(parseRole);
  const candidates = columnIndexes.flatMap((columnIndex) => {
    const heading = headerCells[columnIndex] ?? '';
    if (NON_ROLE_HEADING.test(normaliseWords(heading))) return [];
    const cells = listColumnValues(rows, columnIndex).filter((cell) => cell !== heading);
    const roles = compact(cells.map((cell) => parseRoleOnce(cell)));
    if (roles.length === 0) return [];
    return { columnIndex, hasClient: roles.includes('client'), roleCount: roles.length };
  });
  return orderBy(candidates, ['hasClient', 'roleCount'], ['desc', 'desc'])[0]?.columnIndex;
}
