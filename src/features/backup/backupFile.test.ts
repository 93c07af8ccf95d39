import { randomUUID } from 'node:crypto';

import {
  buildBackup,
  buildCompleteBackup,
  buildDraftRecord,
  buildRateSnapshot,
} from '../../../test/builders/backup';
import { buildScenario } from '../../../test/builders/quote';
import { ignoreProgress } from '../../../test/createTestDevice';
import { readBackupFile, serializeBackup } from './backupFile';
import { MAX_BACKUP_BYTES } from './backupFormat';

const backup = buildCompleteBackup();
const backupText = serializeBackup(backup);
const [quote, scenario] = backup.quotes;
const [shipment] = backup.shipments;

function readText(text: string, overrides = {}) {
  const file = { name: 'backup.json', sizeBytes: text.length, readText: async () => text };
  return readBackupFile({ ...file, ...overrides }, ignoreProgress);
}

function editFile(changes: object) {
  return JSON.stringify({ ...JSON.parse(backupText), ...changes });
}

it.each([
  { variant: 'a byte order mark', text: `\ufeff${backupText}` },
  {
    variant: 'indentation and CRLF',
    text: JSON.stringify(JSON.parse(backupText), null, '\t').replaceAll('\n', '\r\n'),
  },
  {
    variant: 'reordered keys',
    text: JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(backupText)).reverse())),
  },
  { variant: 'escaped accents', text: backupText.replaceAll('í', '\\u00ed') },
  { variant: 'an unknown key', text: editFile({ comment: 'marzo' }) },
])('reads a backup with $variant', async ({ text }) => {
  expect(await readText(text)).toEqual(backup);
});

it('reads a backup under any file name', async () => {
  expect(await readText(backupText, { name: 'DOC-20250210-WA0003' })).toEqual(backup);
});

it('reads a file of exactly MAX_BACKUP_BYTES', async () => {
  expect(await readText(backupText, { sizeBytes: MAX_BACKUP_BYTES })).toEqual(backup);
});

it('refuses an oversized file without reading it', async () => {
  const file = { sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() };

  await expect(readText('', file)).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

it('reports a file that the system cannot read', async () => {
  const file = { readText: jest.fn().mockRejectedValue(new Error('invalid UTF-8')) };

  await expect(readText('', file)).rejects.toMatchObject({ code: 'unreadable' });
});

it.each([
  { content: 'only whitespace', text: ' \n', code: 'empty' },
  { content: 'a PDF', text: '%PDF-1.7', code: 'notBackup' },
  { content: 'other JSON', text: '{"version":1,"quotes":[]}', code: 'notBackup' },
  { content: 'JSON null', text: 'null', code: 'notBackup' },
  { content: 'deep nesting', text: '['.repeat(100_000), code: 'notBackup' },
  { content: 'a truncated backup', text: backupText.slice(0, -20), code: 'malformed' },
  { content: 'a missing section', text: editFile({ shipments: undefined }), code: 'malformed' },
  {
    content: 'an invalid setting',
    text: editFile({ settings: { theme: 'd4rk' } }),
    code: 'malformed',
  },
  {
    content: 'a newer version',
    text: '{"format":"arribo-backup","version":2}',
    code: 'newerVersion',
  },
])('rejects $content with $code', async ({ text, code }) => {
  await expect(readText(text)).rejects.toMatchObject({ code });
});

it.each([
  {
    fault: 'an exchange rate of 0',
    section: 'quotes',
    records: [quote, { ...scenario, input: { ...scenario.input, rateUsed: '0' } }],
    code: 'invalidRecord',
  },
  {
    fault: 'an impossible delivery date',
    section: 'shipments',
    records: [{ ...shipment, estimatedDelivery: '2025-13-45' }],
    code: 'invalidRecord',
  },
  {
    fault: 'a snapshot whose id is not its date',
    section: 'rateSnapshots',
    records: [buildRateSnapshot({ id: '2025-01-10', date: '2925-01-10' })],
    code: 'invalidRecord',
  },
  { fault: 'a duplicate id', section: 'quotes', records: [quote, quote], code: 'duplicateRecord' },
  {
    fault: 'a duplicate tracking number',
    section: 'shipments',
    records: [shipment, { ...shipment, id: randomUUID() }],
    code: 'duplicateRecord',
  },
  {
    fault: 'a scenario without its quote',
    section: 'quotes',
    records: [scenario],
    code: 'invalidReference',
  },
  {
    fault: 'a scenario of a scenario',
    section: 'quotes',
    records: [quote, scenario, buildScenario(scenario)],
    code: 'invalidReference',
  },
  {
    fault: 'a link to an absent shipment',
    section: 'quotes',
    records: [{ ...quote, shipmentId: randomUUID() }],
    code: 'invalidReference',
  },
])('locates $fault', async ({ section, records, code }) => {
  await expect(readText(editFile({ [section]: records }))).rejects.toMatchObject({
    code,
    location: { section, index: records.length - 1 },
  });
});

it('refuses to write a file whose UTF-8 size is over MAX_BACKUP_BYTES', () => {
  const drafts = [buildDraftRecord('new', 'ñ'.repeat(MAX_BACKUP_BYTES / 2))];

  expect(() => serializeBackup(buildBackup({ drafts }))).toThrow('dataTooLarge');
});
