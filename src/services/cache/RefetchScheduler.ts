import {
  hashKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

const MAX_JITTER_MS = 700;
const COOLDOWN_MS = 2000;

function hasNoData(query: Query): boolean {
  return query.state.data === undefined;
}

/**
 * Every viewer gets a live update at the same moment. Jitter spreads their
 * refetches, and a cooldown merges a burst of updates into one more refetch.
 */
export class RefetchScheduler {
  private readonly staleHashes = new Set<string>();
  private readonly timerByHash = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();

  constructor(private readonly queryClient: QueryClient) {}

  scheduleRefetch(queryKey: QueryKey): void {
    const hash = hashKey(queryKey);
    this.staleHashes.add(hash);
    void this.queryClient.invalidateQueries({queryKey, refetchType: 'none'});
    if (!this.timerByHash.has(hash)) {
      this.startTimer(queryKey, 0);
    }
  }

  cancelAll(): void {
    this.timerByHash.forEach(timer => clearTimeout(timer));
    this.timerByHash.clear();
  }

  private startTimer(queryKey: QueryKey, minimumDelayMs: number): void {
    const delayMs = minimumDelayMs + Math.random() * MAX_JITTER_MS;
    const timer = setTimeout(() => this.refetchIfStale(queryKey), delayMs);
    this.timerByHash.set(hashKey(queryKey), timer);
  }

  private async refetchIfStale(queryKey: QueryKey): Promise<void> {
    const hash = hashKey(queryKey);
    if (!this.staleHashes.delete(hash)) {
      this.timerByHash.delete(hash);
      return;
    }
    // An invalidation joins a query's first request, whose response can predate the update.
    if (this.queryClient.isFetching({queryKey, predicate: hasNoData}) > 0) {
      this.staleHashes.add(hash);
    }
    // The cooldown starts after the response, so a slow server gets fewer requests.
    await this.queryClient.invalidateQueries({queryKey});
    if (this.timerByHash.has(hash)) {
      this.startTimer(queryKey, COOLDOWN_MS);
    }
  }
}
