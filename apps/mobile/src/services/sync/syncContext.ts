import type { CacheDatabase } from '../../database/cacheDatabase';
import type { WorkDatabase } from '../../database/workDatabase';
import type { PlatformAdapters } from '../../platform/adapters';
import type { ServerApi } from '../api/serverApi';
import type { ServerClock } from '../clock/serverClock';

export interface SyncContext {
  adapters: Pick<
    PlatformAdapters,
    'clock' | 'documentFiles' | 'isConnected' | 'isForeground' | 'errorLog'
  >;
  api: ServerApi;
  serverClock: ServerClock;
  work: WorkDatabase;
  cache: CacheDatabase;
  /** Called after each step of a run that a screen could show. */
  reportProgress: () => void;
}
