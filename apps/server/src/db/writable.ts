/** What PostgreSQL itself answers to a write there. */
const READ_ONLY_STATE = '25006';

/** During a failover, the database's address can lead to a standby, which answers only reads. */
export async function assertWritable(
  query: (statement: string) => Promise<{ rows: unknown[] }>,
): Promise<void> {
  const { rows } = await query(`select 1 where current_setting('transaction_read_only')::boolean`);
  if (rows.length === 0) return;
  throw Object.assign(new Error('it is a standby, or read-only'), { code: READ_ONLY_STATE });
}
