export const USER = ['users.id', 'email', 'displayName', 'pushToken', 'notifications', 'createdAt'];

export const presentUser = ({ id, email, displayName, pushToken, notifications, createdAt }) => ({
  id,
  email,
  displayName,
  pushToken,
  notifications: JSON.parse(notifications),
  createdAt,
});

export const findUserRow = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const findUser = async (db, id) =>
  presentUser(await db.selectFrom('users').select(USER).where('id', '=', id).executeTakeFirstOrThrow());

/** Gives the row that has the address, new or not, and holds it until the transaction ends. */
export const upsertUser = (db, user) =>
  db
    .insertInto('users')
    .values({ ...user, notifications: JSON.stringify(user.notifications) })
    .onConflict((conflict) => conflict.column('email').doUpdateSet((eb) => ({ createdAt: eb.ref('users.createdAt') })))
    .returningAll()
    .executeTakeFirstOrThrow();

export const updateUser = (db, id, { notifications, ...changes }) =>
  db
    .updateTable('users')
    .set({ ...changes, notifications: notifications && JSON.stringify(notifications) })
    .where('id', '=', id)
    .execute();

/** Everything else in the database is some person's. */
export const hasUsers = async (db) => Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
