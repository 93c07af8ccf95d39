/** Keeps a multi-row statement far under SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 250;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROW_COUNT) }, (_, batchIndex) =>
    rows.slice(batchIndex * BATCH_ROW_COUNT, (batchIndex + 1) * BATCH_ROW_COUNT),
  );
}
