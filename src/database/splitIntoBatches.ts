/** Keeps a multi-row statement far under SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 250;

export function splitIntoBatches<Row>(rows: readonly Row[], batchSize = BATCH_ROW_COUNT): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / batchSize) }, (_, batchIndex) =>
    rows.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}
