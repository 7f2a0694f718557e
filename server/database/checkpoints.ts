import type Sqlite from 'better-sqlite3';

const LOOK_MS = 400;
/** A shorter log is not worth the checkpoint's fsyncs. */
const LEAST_PAGES = 500;

type Log = { log: number; checkpointed: number };

/**
 * Copies the write-ahead log into the database once writes pause. Left to itself, SQLite does
 * so inside whichever commit fills the log, and that request waits for it.
 */
export const checkpointWhenIdle = (
  file: Sqlite.Database,
  onError: (error: unknown) => void,
): void => {
  let pagesBefore = 0;
  const look = (): void => {
    const [{ log, checkpointed }] = file.pragma(
      'wal_checkpoint(noop)',
    ) as Log[];
    if (log === pagesBefore && log - checkpointed >= LEAST_PAGES) {
      file.pragma('wal_checkpoint(passive)');
    }
    pagesBefore = log;
  };
  const timer = setInterval(() => {
    if (!file.open) {
      clearInterval(timer);
    } else if (!file.inTransaction) {
      try {
        look();
      } catch (error) {
        // On a full disk the write-ahead log still holds everything.
        onError(error);
      }
    }
  }, LOOK_MS).unref();
};
