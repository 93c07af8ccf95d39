import type { PickedFile } from '../../services/FileSystem';
import { BackupError } from './BackupError';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES, type Backup } from './backupFormat';
import { parseBackup } from './parseBackup';
import type { ReportProgress } from './progress';

/** Hermes has this global, and React Native's types omit it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns the text of a backup file. Throws if `readBackupFile` would refuse its size. */
export function serializeBackup(backup: Backup): string {
  const text = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
  // Encoding copies the whole text, so it runs only for a text that can be over the limit.
  const canExceedLimit = text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_BACKUP_BYTES;
  if (canExceedLimit && new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) {
    throw new BackupError('dataTooLarge');
  }
  return text;
}

function parseJson(text: string, fileName: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (text === '') throw new BackupError('empty');
    if (/\.csv$/i.test(fileName)) throw new BackupError('csv');
    throw new BackupError(text.includes(BACKUP_FORMAT) ? 'malformed' : 'notBackup');
  }
}

/** Reads and validates a file. Rejects with a BackupError if it cannot be restored. */
export async function readBackupFile(
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('fileTooLarge');
  const text = await file.readText().catch(() => {
    throw new BackupError('unreadable');
  });
  // trim also removes a byte order mark, which JSON.parse rejects.
  return parseBackup(parseJson(text.trim(), file.name), reportProgress);
}
