import { type Remote, transfer, wrap } from 'comlink';

/** What each of the two workers exposes. */
export interface ImageReader<Files> {
  load(files: Files): Promise<void>;
  /** Closes the image. */
  read(image: ImageBitmap): Promise<string[]>;
}

interface Running {
  worker: Worker;
  remote: Remote<ImageReader<unknown>>;
  /** Settles only if the worker's script fails, which would leave calls unanswered. */
  broken: Promise<Event>;
  loaded?: Promise<void>;
}

/** A reader off the main thread. It loads its files on first use, and starts afresh after any failure. */
export class ReaderWorker<Files> {
  #running: Running | undefined;

  constructor(
    private readonly spawn: () => Worker,
    private readonly loadFiles: () => Promise<Files>,
  ) {}

  /** Fetches the worker's script, which costs little, while there is a connection. */
  start(): Running {
    if (this.#running) return this.#running;
    const worker = this.spawn();
    const broken = new Promise<Event>(resolve =>
      worker.addEventListener('error', resolve),
    );
    this.#running = { worker, broken, remote: wrap(worker) };
    return this.#running;
  }

  async read(image: ImageBitmap): Promise<string[]> {
    const running = this.start();
    const { remote } = running;
    running.loaded ??= this.loadFiles().then(files => remote.load(files));
    try {
      return await Promise.race([
        running.loaded.then(() => remote.read(transfer(image, [image]))),
        running.broken.then(cause =>
          Promise.reject(new Error('The reader stopped', { cause })),
        ),
      ]);
    } catch (error) {
      if (this.#running === running) this.#running = undefined;
      // Also fails any other call that waits on this worker.
      running.worker.dispatchEvent(new Event('error'));
      running.worker.terminate();
      throw error;
    }
  }
}
