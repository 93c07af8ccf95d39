/** What a restore does with the file's records of one kind. */
export interface MergePlan<Item> {
  /** Absent from the device. This and `updated` hold the records as they are to be written. */
  added: Item[];
  /** Newer than the device's. */
  updated: Item[];
  /** The device keeps its own version of these. */
  kept: Item[];
  /** Absent from the device, and over its limit for this kind. */
  skipped: Item[];
}

export type MergeOutcome = keyof MergePlan<unknown>;

export function createMergePlan<Item>(): MergePlan<Item> {
  return { added: [], updated: [], kept: [], skipped: [] };
}

export function groupByOutcome<Item>(
  records: readonly Item[],
  getOutcome: (record: Item) => MergeOutcome,
): MergePlan<Item> {
  const plan = createMergePlan<Item>();
  for (const record of records) plan[getOutcome(record)].push(record);
  return plan;
}

/** Matches records by id. The later ISO 8601 timestamp wins, and the local record wins a tie. */
export function planMergeById<Item extends { id: string }>(
  localRecords: readonly Item[],
  incomingRecords: readonly Item[],
  getTimestamp: (record: Item) => string,
): MergePlan<Item> {
  const localById = new Map(localRecords.map((record) => [record.id, record]));
  return groupByOutcome(incomingRecords, (incoming) => {
    const local = localById.get(incoming.id);
    if (!local) return 'added';
    return getTimestamp(incoming) > getTimestamp(local) ? 'updated' : 'kept';
  });
}

export function listRecordsToWrite<Item>({ added, updated }: MergePlan<Item>): Item[] {
  return [...added, ...updated];
}
