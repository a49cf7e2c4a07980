/**
 * Rewrites the answers kept for Idempotency-Key repeats that hold `text`. `replace(answer)` gives the new one, or
 * nothing to leave it. The keys stay, so that a repeat still causes nothing new.
 */
export async function rewriteReplays(db, projectId, text, replace) {
  const rows = await db
    .selectFrom('idempotencyKeys')
    .select(['key', 'answer'])
    .where('projectId', '=', projectId)
    .where('answer', 'like', `%${text}%`)
    .execute();
  for (const { key, answer } of rows) {
    const replacement = replace(JSON.parse(answer));
    if (!replacement) continue;
    await db.updateTable('idempotencyKeys').set('answer', JSON.stringify(replacement)).where('key', '=', key).execute();
  }
}
