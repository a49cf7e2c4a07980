// Limits that must hold across servers and restarts. A quota is { key, most, perMs, of }, `of` naming what it counts.
import { sql } from 'kysely';
import { refuse } from '../http/refusals.js';
import { timeIn } from './times.js';

/** Counts one use of each quota, or throws the 429. */
export async function spend(tx, quotas) {
  for (const { key, most, perMs, of } of quotas) {
    await tx.db.deleteFrom('quotas').where('key', '=', key).where('expiresAt', '<=', tx.now).execute();
    const { used, expiresAt } = await tx.db
      .insertInto('quotas')
      .values({ key, used: 1, expiresAt: timeIn(perMs) })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ used: sql`quotas.used + 1` }))
      .returning(['used', 'expiresAt'])
      .executeTakeFirst();
    if (used > most) throw refuse.tooOften(of, Math.ceil((Date.parse(expiresAt) - Date.parse(tx.now)) / 1000));
  }
}

export async function refund(tx, quotas) {
  for (const { key } of quotas) {
    await tx.db
      .updateTable('quotas')
      .set({ used: sql`used - 1` })
      .where('key', '=', key)
      .execute();
  }
}
