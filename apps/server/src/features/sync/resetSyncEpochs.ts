import { sql } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { DatabaseContext } from '../../context';
import type { Transaction } from '../../db/database';
import { changeCounters } from '../../db/schema';
import { skipOrderNumbers } from '../work-orders/orderNumbers';

/** The seconds since this time fit a 32-bit version number until 2094. */
const VERSION_ORIGIN_MS = Date.UTC(2026, 0, 1);

/**
 * Copies each template's latest version to a number that no version lost in the restore can have.
 * The number comes from the clock, because a fixed step would repeat when one backup is restored twice.
 */
async function advanceTemplateVersions(transaction: Transaction, nowMs: number): Promise<void> {
  const minVersion = Math.floor((nowMs - VERSION_ORIGIN_MS) / 1000);
  await transaction.execute(sql`
    with copied as (
      insert into template_versions (org_id, template_id, version, pass_threshold, items, is_internal)
      select org_id, template_id, greatest(version + 1, ${minVersion}), pass_threshold, items, is_internal
      from template_versions
      where (org_id, template_id, version) in (select org_id, id, version from templates)
      returning org_id, template_id, version
    )
    update templates set version = copied.version
    from copied where (templates.org_id, templates.id) = (copied.org_id, copied.template_id)`);
}

/**
 * Prepares a restored database for phones that hold later data. Every organisation gets a new epoch,
 * which expires its cursors. Returns the count of organisations.
 */
export function resetSyncEpochs({ db, clock }: DatabaseContext): Promise<number> {
  return db.transaction(async (transaction) => {
    await advanceTemplateVersions(transaction, clock.getTimeMs());
    await skipOrderNumbers(transaction, getTimestamp(clock));
    const { rowCount } = await transaction
      .update(changeCounters)
      .set({ epoch: sql`gen_random_uuid()` });
    return rowCount ?? 0;
  });
}
