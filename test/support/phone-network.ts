import type { Network } from '@clicker/phone/src/device/device';

/** Stands between a request and the server. Calling `send` lets the request through. */
type Interference = (send: () => Promise<Response>, request: Request) => Promise<Response>;

/** Real HTTP, over a link that a test can cut or meddle with. */
export class TestNetwork implements Network {
  readonly serverUrl: string;
  /** Every request that the phone has tried to make. */
  readonly requests: Request[] = [];

  private isOnline = true;
  private readonly listeners = new Set<() => void>();
  private readonly interferences = new Map<string, Interference[]>();

  constructor(serverUrl: string) {
    this.serverUrl = serverUrl;
  }

  readonly fetch: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    this.requests.push(request);
    if (!this.isOnline) fail();

    const send = () => fetch(request.clone());
    const interfere = this.interferences.get(new URL(request.url).pathname)?.shift();
    return interfere ? interfere(send, request) : send();
  };

  readonly onConnected = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  disconnect() {
    this.isOnline = false;
  }

  connect() {
    this.isOnline = true;
    for (const listener of this.listeners) listener();
  }

  requestsTo(path: string) {
    return this.requests.filter((request) => new URL(request.url).pathname === path);
  }

  /** Each call takes one request to `path`, in turn. */
  onNext(path: string, interference: Interference) {
    this.interferences.set(path, [...(this.interferences.get(path) ?? []), interference]);
  }

  /** Runs `work` after the server has acted on the request, and before the phone hears of it. */
  beforeNextReply(path: string, work: () => unknown) {
    this.onNext(path, async (send) => {
      const response = await send();
      const body = await response.text();
      await work();
      return new Response(body, { status: response.status });
    });
  }

  loseNextRequest(path: string) {
    this.onNext(path, fail);
  }

  loseNextReply(path: string) {
    this.beforeNextReply(path, fail);
  }

  /** Calls off the interference that no request has met. */
  mend() {
    this.interferences.clear();
  }
}

function fail(): never {
  throw new TypeError('Network request failed');
}
