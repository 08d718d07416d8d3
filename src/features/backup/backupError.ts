export const MAX_BACKUP_BYTES = 20 * 1024 * 1024;

export type BackupProblem =
  | { kind: 'tooLarge' | 'notUtf8' | 'empty' | 'malformedJson' | 'notBackup' }
  | { kind: 'unknownVersion'; version: number }
  /** `path` is the location of the field in the file, such as `['items', 2, 'price']`. */
  | { kind: 'invalidField'; path: readonly PropertyKey[] };

/** The file was refused before any write. */
export class BackupError extends Error {
  override name = 'BackupError';
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, message: string, options?: ErrorOptions) {
    super(message, options);
    this.problem = problem;
  }
}
