/** Leaves the database as an outage of over an hour does. */
export function recordOutage(db, endedAt: Date) {
  return db
    .insertInto('uptime')
    .values({ recovered_at: endedAt })
    .onConflict((conflict) => conflict.column('only_row').doUpdateSet({ recovered_at: endedAt }))
    .execute();
}
