import type {LinkStatus} from '@dashcam/core/api/linkEndpoints';
import type {SharedTrip} from '@dashcam/core/links/sharedTrip';

import type {SharePageData} from '../../src/links/sharePageContent';

const POLL_INTERVAL_MS = 10_000;
const REQUEST_TIMEOUT_MS = 30_000;

export interface LinkState {
  status: LinkStatus;
  /** `null` until the route has loaded once. */
  trips: SharedTrip[] | null;
  /** The latest refresh failed. */
  hasFailed: boolean;
}

interface LinkListener {
  onChange(state: LinkState): void;
  onUnavailable(): void;
}

class LinkUnavailableError extends Error {}

async function fetchJson<Body>(url: string): Promise<Body> {
  const response = await fetch(url, {signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)});
  if (response.status === 404) {
    throw new LinkUnavailableError();
  }
  if (!response.ok) {
    throw new Error(`The request failed with status ${response.status}`);
  }
  return (await response.json()) as Body;
}

function joinRevisions({routeParts}: LinkStatus): string {
  return routeParts.map(part => part.revision).join();
}

/** Polls the link's status while the page is visible, and loads the route parts that changed. */
export class LinkWatcher {
  private state: LinkState;
  private readonly tripsByRevision = new Map<string, SharedTrip[]>();
  private isRefreshing = false;

  constructor(
    private readonly pageData: Pick<SharePageData, 'status' | 'statusUrl'>,
    private readonly listener: LinkListener,
  ) {
    this.state = {status: pageData.status, trips: null, hasFailed: false};
  }

  start(): void {
    const refreshIfVisible = (): void => {
      if (!document.hidden) {
        void this.refresh();
      }
    };
    setInterval(refreshIfVisible, POLL_INTERVAL_MS);
    document.addEventListener('visibilitychange', refreshIfVisible);
    addEventListener('online', refreshIfVisible);
    this.listener.onChange(this.state);
    void this.refresh(this.pageData.status);
  }

  retry(): void {
    this.listener.onChange({...this.state, hasFailed: false});
    void this.refresh();
  }

  private async refresh(knownStatus?: LinkStatus): Promise<void> {
    if (this.isRefreshing) {
      return;
    }
    this.isRefreshing = true;
    try {
      const status = knownStatus ?? (await fetchJson<LinkStatus>(this.pageData.statusUrl));
      const isUnchanged = joinRevisions(status) === joinRevisions(this.state.status);
      const trips = (isUnchanged ? this.state.trips : null) ?? (await this.loadTrips(status));
      this.state = {status, trips, hasFailed: false};
    } catch (error) {
      if (error instanceof LinkUnavailableError) {
        this.listener.onUnavailable();
        return;
      }
      this.state = {...this.state, hasFailed: true};
    } finally {
      this.isRefreshing = false;
    }
    this.listener.onChange(this.state);
  }

  /** A part that has loaded is kept when another fails, so the next attempt loads only the rest. */
  private async loadTrips({routeParts}: LinkStatus): Promise<SharedTrip[]> {
    for (const revision of this.tripsByRevision.keys()) {
      if (!routeParts.some(part => part.revision === revision)) {
        this.tripsByRevision.delete(revision);
      }
    }
    for (const {url, revision} of routeParts) {
      if (!this.tripsByRevision.has(revision)) {
        this.tripsByRevision.set(revision, await fetchJson<SharedTrip[]>(url));
      }
    }
    return routeParts.flatMap(part => this.tripsByRevision.get(part.revision) ?? []);
  }
}
