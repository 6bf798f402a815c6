import type pg from "pg"

/**
 * Runs `loadRows` without the foreign keys and secondary indexes of `tableNames`, then restores
 * them. Building an index once is many times faster than maintaining it for each row.
 */
export async function runBulkLoad(
  pool: pg.Pool,
  tableNames: string[],
  loadRows: () => Promise<unknown>,
) {
  const { rows: definitions } = await pool.query<{ removal: string; restoration: string }>(
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as removal,
      format('alter table %s add constraint %I %s not valid', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restoration
    from pg_constraint where contype = 'f' and conrelid = any ($1::regclass[])
    union all
    select format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
    from pg_index where not indisunique and indrelid = any ($1::regclass[])`,
    [tableNames],
  )
  await pool.query(definitions.map(({ removal }) => removal).join(";"))
  await loadRows()
  await pool.query(definitions.map(({ restoration }) => restoration).join(";"))
  await pool.query("vacuum analyze")
}
