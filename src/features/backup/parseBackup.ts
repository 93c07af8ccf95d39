import { z } from 'zod/v3';

import { quoteSchema, timestampSchema } from '../quotes/quote';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  draftRecordSchema,
  productCostRecordSchema,
  rateAlertRecordSchema,
  rateSnapshotRecordSchema,
  settingsRecordSchema,
  shipmentRecordSchema,
  type Backup,
  type BackupSection,
} from './backupFormat';
import type { ReportProgress } from './progress';

/** Far above what a device holds. It bounds the alert merge, which is quadratic. */
const MAX_FILE_ALERT_COUNT = 200;

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerVersionSchema = z.object({ version: z.number().gt(BACKUP_VERSION) });
const recordsSchema = z.array(z.unknown());

/** Leaves the records to be parsed one at a time, which can yield and stops at the first error. */
const envelopeSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  settings: settingsRecordSchema,
  quotes: recordsSchema,
  drafts: recordsSchema,
  shipments: recordsSchema,
  rateAlerts: recordsSchema.max(MAX_FILE_ALERT_COUNT),
  rateSnapshots: recordsSchema,
  productCosts: recordsSchema,
});

function parseEnvelope(json: unknown): z.infer<typeof envelopeSchema> {
  if (!formatSchema.safeParse(json).success) throw new BackupError('notBackup');
  if (newerVersionSchema.safeParse(json).success) throw new BackupError('newerVersion');
  const { data: envelope } = envelopeSchema.safeParse(json);
  if (!envelope) throw new BackupError('malformed');
  return envelope;
}

function assertUnique(section: BackupSection, keys: readonly unknown[]): void {
  const seenKeys = new Set();
  for (const [index, key] of keys.entries()) {
    if (seenKeys.has(key)) throw new BackupError('duplicateRecord', { section, index });
    seenKeys.add(key);
  }
}

function assertValidReferences({ quotes, shipments }: Backup): void {
  const shipmentIds = new Set(shipments.map(({ id }) => id));
  const baseQuoteIds = new Set(
    quotes.filter(({ parentQuoteId }) => parentQuoteId === null).map(({ id }) => id),
  );
  const index = quotes.findIndex(
    ({ parentQuoteId, shipmentId }) =>
      (parentQuoteId !== null && !baseQuoteIds.has(parentQuoteId)) ||
      (shipmentId !== null && !shipmentIds.has(shipmentId)),
  );
  if (index !== -1) throw new BackupError('invalidReference', { section: 'quotes', index });
}

/** Validates the parsed JSON of a backup file. Rejects with a BackupError for its first fault. */
export async function parseBackup(json: unknown, reportProgress: ReportProgress): Promise<Backup> {
  const { version, createdAt, settings, ...sections } = parseEnvelope(json);
  const recordCount = Object.values(sections).reduce((sum, records) => sum + records.length, 0);
  let parsedCount = 0;

  async function parseSection<Item>(
    section: keyof typeof sections,
    schema: z.ZodType<Item>,
    uniqueFields: readonly (keyof Item)[],
  ): Promise<Item[]> {
    const records: Item[] = [];
    for (const [index, value] of sections[section].entries()) {
      const result = schema.safeParse(value);
      if (!result.success) throw new BackupError('invalidRecord', { section, index });
      records.push(result.data);
      parsedCount += 1;
      await reportProgress(parsedCount / recordCount);
    }
    for (const field of uniqueFields) {
      const keys = records.map((record) => record[field]);
      assertUnique(section, keys);
    }
    return records;
  }

  const backup: Backup = {
    createdAt,
    settings,
    quotes: await parseSection('quotes', quoteSchema, ['id']),
    drafts: await parseSection('drafts', draftRecordSchema, ['key']),
    shipments: await parseSection('shipments', shipmentRecordSchema, ['id', 'trackingNumber']),
    rateAlerts: await parseSection('rateAlerts', rateAlertRecordSchema, ['id']),
    rateSnapshots: await parseSection('rateSnapshots', rateSnapshotRecordSchema, ['id']),
    productCosts: await parseSection('productCosts', productCostRecordSchema, ['id']),
  };
  assertValidReferences(backup);
  return backup;
}
