import { SyncScreen } from '@/app/sync/sync.screen';

export const syncRoutes = { Sync: SyncScreen };
