/** Ids sort by the time they were made, so lists page by id and indexes grow at one end. */
export { v7 as newId } from 'uuid';

const ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export const isId = (text) => ID.test(text);

/** For a row whose id a device chose. False when the id is taken. */
export async function insertIfNew(db, table, row) {
  const insert = db
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => conflict.doNothing());
  return Boolean(await insert.returning('id').executeTakeFirst());
}
