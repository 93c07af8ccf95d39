import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import { draftSchema } from '../calculator/draft/draft';
import { quoteInputSchema } from '../calculator/quoteInput';
import { MANUAL_SOURCE } from '../exchange-rate/rateSnapshot';
import { timestampSchema, type Quote } from '../quotes/quote';
import { settingsSchema, type Settings } from '../settings/settingsSchema';
import { parseTrackingNumber } from '../tracking/parseTrackingNumber';
import { MAX_LABEL_LENGTH } from '../tracking/shipment';

export const BACKUP_FORMAT = 'arribo-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const flagSchema = z.union([z.literal(0), z.literal(1)]);
const decimalSchema = z.string().regex(/^\d{1,20}(?:\.\d{1,30})?$/);
const exchangeRateSchema = quoteInputSchema.shape.rateUsed;
const carrierTextSchema = z.string().nullable();
const carrierTimestampSchema = z
  .string()
  .refine((text) => isValid(parseISO(text)))
  .nullable();
const shipmentStatusSchema = z.enum(['pre-transit', 'transit', 'delivered', 'failure', 'unknown']);

/** Rejects an invalid setting, which `settingsSchema` alone replaces with its default. */
export const settingsRecordSchema = z
  .record(z.string(), z.unknown())
  .refine((record) =>
    Object.entries(settingsSchema.parse(record)).every(
      ([name, value]) => !(name in record) || record[name] === value,
    ),
  )
  .transform((record) => settingsSchema.parse(record));

export const draftRecordSchema = z.object({ key: z.string().min(1), draft: draftSchema });

export const shipmentRecordSchema = z.object({
  id: z.string().uuid(),
  carrier: z.literal('DHL'),
  trackingNumber: z.string().refine((text) => parseTrackingNumber(text) === text),
  label: z.string().max(MAX_LABEL_LENGTH).nullable(),
  status: shipmentStatusSchema,
  customsStage: z.enum(['in-customs', 'payment-due', 'released']).nullable(),
  statusDescription: carrierTextSchema,
  remark: carrierTextSchema,
  nextSteps: carrierTextSchema,
  origin: carrierTextSchema,
  destination: carrierTextSchema,
  estimatedDelivery: carrierTimestampSchema,
  service: carrierTextSchema,
  weightKg: decimalSchema.nullable(),
  pieces: z.number().int().safe().nullable(),
  lastEventTimestamp: carrierTimestampSchema,
  lastCheckedAt: timestampSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Newest first. */
  events: z.array(
    z.object({
      timestamp: carrierTimestampSchema,
      location: carrierTextSchema,
      description: z.string(),
      statusCode: shipmentStatusSchema,
    }),
  ),
});

export const rateAlertRecordSchema = z.object({
  id: z.string().uuid(),
  direction: z.enum(['below', 'above']),
  threshold: exchangeRateSchema,
  enabled: flagSchema,
  armed: flagSchema,
  lastFiredAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const rateSnapshotRecordSchema = z
  .object({
    id: z.string(),
    pair: z.literal('USDPEN'),
    rate: exchangeRateSchema,
    buyRate: exchangeRateSchema.nullable(),
    date: z.string().date(),
    source: z.string().min(1),
    fetchedAt: timestampSchema,
  })
  .refine(({ id, date, source }) => id === (source === MANUAL_SOURCE ? MANUAL_SOURCE : date));

export const productCostRecordSchema = z.object({
  id: z.string().uuid(),
  unitCostPen: decimalSchema,
  updatedAt: timestampSchema,
});

export type DraftRecord = z.infer<typeof draftRecordSchema>;
export type ShipmentRecord = z.infer<typeof shipmentRecordSchema>;

export interface BackupData {
  settings: Settings;
  /** Base quotes and scenarios. */
  quotes: Quote[];
  drafts: DraftRecord[];
  shipments: ShipmentRecord[];
  rateAlerts: z.infer<typeof rateAlertRecordSchema>[];
  rateSnapshots: z.infer<typeof rateSnapshotRecordSchema>[];
  productCosts: z.infer<typeof productCostRecordSchema>[];
}

export type BackupSection = keyof BackupData;

export interface Backup extends BackupData {
  createdAt: string;
}
