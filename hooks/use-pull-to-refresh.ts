import { useAsyncAction } from './use-async-action';

/** Returns RefreshControl's props. Only a pull shows the indicator; a background refetch does not. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const { run, isRunning } = useAsyncAction();
  return { refreshing: isRunning, onRefresh: () => void run(refetch) };
}
