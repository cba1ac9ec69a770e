import { type Remote, wrap } from 'comlink';

interface Running<Api> {
  remote: Remote<Api>;
  ready?: Promise<void>;
  /** Resolves once the worker can answer no more, so that no call waits for ever. */
  stopped: Promise<unknown>;
  stop: () => void;
}

/** A worker whose functions are called from the page. It is set up on first use, and starts afresh after any failure. */
export class RemoteWorker<Api> {
  private running: Running<Api> | undefined;

  constructor(
    private readonly spawn: () => Worker,
    private readonly setUp?: (remote: Remote<Api>) => Promise<void>,
  ) {}

  /** Fetches the worker's script, which costs little, while there is a connection. */
  start(): Running<Api> {
    if (this.running) return this.running;
    const worker = this.spawn();
    const life = new AbortController();
    const stop = (): void => life.abort();
    const stopped = new Promise(resolve =>
      life.signal.addEventListener('abort', resolve),
    );
    life.signal.addEventListener('abort', () => {
      worker.terminate();
      this.running = undefined;
    });
    worker.addEventListener('error', stop);
    this.running = { remote: wrap<Api>(worker), stopped, stop };
    return this.running;
  }

  async call<Result>(
    work: (remote: Remote<Api>) => Promise<Result>,
  ): Promise<Result> {
    const running = this.start();
    running.ready ??= Promise.resolve(this.setUp?.(running.remote));
    try {
      return await Promise.race([
        running.ready.then(() => work(running.remote)),
        running.stopped.then(() =>
          Promise.reject(new Error('The worker stopped')),
        ),
      ]);
    } catch (error) {
      running.stop();
      throw error;
    }
  }
}
