import type { BackupSection } from './backupFormat';

export type BackupErrorCode =
  | 'dataTooLarge'
  | 'fileTooLarge'
  | 'unreadable'
  | 'empty'
  | 'csv'
  | 'notBackup'
  | 'newerVersion'
  | 'malformed'
  | 'invalidRecord'
  | 'duplicateRecord'
  | 'invalidReference';

export interface RecordLocation {
  section: BackupSection;
  index: number;
}

/** The reason that a backup cannot be written or restored. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    readonly location?: RecordLocation,
  ) {
    super(
      location ? `backup: ${code} at ${location.section}[${location.index}]` : `backup: ${code}`,
    );
  }
}
