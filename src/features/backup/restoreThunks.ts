import type { PickedFile } from '../../services/FileSystem';
import type { Thunk } from '../../state/thunk';
import { setDraft } from '../calculator/draft/draftsSlice';
import { setStoredRates } from '../exchange-rate/exchangeRateSlice';
import { readStoredRates, type StoredRates } from '../exchange-rate/rateRepository';
import type { Settings } from '../settings/settingsSchema';
import { updateSettings } from '../settings/settingsSlice';
import { backupApi, DEVICE_DATA_TAGS } from './backupApi';
import { readBackupFile } from './backupFile';
import type { Backup } from './backupFormat';
import { planRestore, type RestorePlan } from './merge/planRestore';
import { summarizePlan, type RestoreSummary } from './merge/summarizePlan';
import { writePlan } from './merge/writePlan';
import type { ReportProgress } from './progress';
import type { BackupRootState } from './readDeviceData';

export interface RestorePreview {
  fileName: string;
  backup: Backup;
  summary: RestoreSummary;
}

/** Validates `file` and counts what restoring it would do. It writes nothing. */
export function previewRestore(
  file: PickedFile,
  reportProgress: ReportProgress,
): Thunk<Promise<RestorePreview>, BackupRootState> {
  return async (_dispatch, getState, { db }) => {
    const backup = await readBackupFile(file, reportProgress);
    const plan = await planRestore(db, getState(), backup);
    await reportProgress(1);
    return { fileName: file.name, backup, summary: summarizePlan(plan) };
  };
}

/** Plans again inside the transaction, since the device's data can change after the preview. */
function commitRestore(
  backup: Backup,
  reportProgress: ReportProgress,
): Thunk<Promise<{ plan: RestorePlan; rates: StoredRates }>, BackupRootState> {
  return async (dispatch, getState, { db }) => {
    let replacedSettings: Settings | undefined;
    try {
      return await db.transaction().execute(async (transaction) => {
        const plan = await planRestore(transaction, getState(), backup);
        await writePlan(transaction, plan, reportProgress);
        const rates = await readStoredRates(transaction);

        // The settings are outside SQLite. They go last, so only a failed commit has to revert them.
        const [incomingSettings] = plan.settings.updated;
        if (incomingSettings) {
          const { settings } = getState();
          await dispatch(updateSettings(incomingSettings));
          replacedSettings = settings;
        }
        return { plan, rates };
      });
    } catch (error) {
      if (replacedSettings) await dispatch(updateSettings(replacedSettings));
      throw error;
    }
  };
}

/** Merges `backup` into the device's data and updates every screen. A rejection changes nothing. */
export function restoreBackup(
  backup: Backup,
  reportProgress: ReportProgress,
): Thunk<Promise<void>, BackupRootState> {
  return async (dispatch, getState) => {
    const { plan, rates } = await dispatch(commitRestore(backup, reportProgress));
    for (const record of plan.drafts.added) {
      if (!(record.key in getState().drafts)) dispatch(setDraft(record));
    }
    dispatch(setStoredRates(rates));
    dispatch(backupApi.util.invalidateTags([...DEVICE_DATA_TAGS]));
  };
}
