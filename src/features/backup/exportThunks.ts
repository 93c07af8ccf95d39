import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import type { Services } from '../../services/Services';
import type { ShareResult } from '../../services/Share';
import type { Thunk } from '../../state/thunk';
import { serializeBackup } from './backupFile';
import { buildQuotesCsv } from './csv/buildQuotesCsv';
import type { ReportProgress } from './progress';
import { readAllQuotes, readDeviceData, type BackupRootState } from './readDeviceData';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

/** The fraction of a CSV export that reading takes. Calculating takes the rest. */
const CSV_READ_FRACTION = 0.1;

interface ExportedFile {
  baseName: string;
  extension: keyof typeof MIME_TYPES;
  text: string;
}

async function shareFile(
  { clock, fileSystem, share }: Services,
  { baseName, extension, text }: ExportedFile,
  reportProgress: ReportProgress,
): Promise<ShareResult> {
  const fileName = `${baseName}-${format(clock.now(), 'yyyy-MM-dd-HHmm')}.${extension}`;
  const uri = await fileSystem.writeTemporaryFile(fileName, text);
  await reportProgress(1);
  return share.shareFile({ uri, fileName, mimeType: MIME_TYPES[extension] });
}

export function shareBackup(
  t: TFunction<'backup'>,
  reportProgress: ReportProgress,
): Thunk<Promise<ShareResult>, BackupRootState> {
  return async (_dispatch, getState, { db, services }) => {
    const data = await readDeviceData(db, getState(), reportProgress);
    const text = serializeBackup({ createdAt: services.clock.now().toISOString(), ...data });
    const baseName = t('fileNames.backup');
    return shareFile(services, { baseName, extension: 'json', text }, reportProgress);
  };
}

export function shareQuotesCsv(
  t: TFunction<'backup'>,
  reportProgress: ReportProgress,
): Thunk<Promise<ShareResult>> {
  return async (_dispatch, _getState, { db, services }) => {
    const quotes = await readAllQuotes(db, (fraction) =>
      reportProgress(fraction * CSV_READ_FRACTION),
    );
    const text = await buildQuotesCsv(t, quotes, (fraction) =>
      reportProgress(CSV_READ_FRACTION + fraction * (1 - CSV_READ_FRACTION)),
    );
    const baseName = t('fileNames.csv');
    return shareFile(services, { baseName, extension: 'csv', text }, reportProgress);
  };
}
