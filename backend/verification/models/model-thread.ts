import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import type { Context } from '../../context/context';
import { TryLater } from '../../platform/errors';
import type {
  Measurement,
  ModelResults,
  ModelTask,
  PhotoMeasurement,
  Pixels,
} from './measurements';

export interface ModelThreadOptions {
  /** How many tasks may be running or waiting. */
  capacity?: number;
  /** How long a task may run, loading included, before the thread is taken for stuck. */
  timeoutMs?: number;
  entry?: URL;
}

export class ModelsBusy extends TryLater {
  constructor() {
    super('unavailable', 'Too many pictures are being checked. Try again in a moment.', 10);
  }
}

/** Runs the models one task at a time, in a thread that starts on first use and after a crash. */
export class ModelThread {
  readonly #options: Required<ModelThreadOptions>;
  readonly #closing = new AbortController();
  #worker: Worker | null = null;
  readonly #inTurn = pLimit(1);

  constructor({
    capacity = 24,
    timeoutMs = 90_000,
    entry = new URL('./worker-entry.js', import.meta.url),
  }: ModelThreadOptions = {}) {
    this.#options = { capacity, timeoutMs, entry };
  }

  /** How many more tasks it would take now. */
  get room(): number {
    return this.#options.capacity - this.#inTurn.activeCount - this.#inTurn.pendingCount;
  }

  get closed(): boolean {
    return this.#closing.signal.aborted;
  }

  measureFrames(frames: Pixels[]): Promise<Measurement[]> {
    return this.#enqueue({ kind: 'frames', frames });
  }

  measurePhoto(photo: Pixels): Promise<PhotoMeasurement> {
    return this.#enqueue({ kind: 'photo', photo });
  }

  /** Fails the tasks in hand and refuses later ones. */
  async close(): Promise<void> {
    this.#closing.abort();
    await this.#inTurn(() => this.#worker?.terminate());
  }

  async #enqueue<T extends ModelTask>(task: T): Promise<ModelResults[T['kind']]> {
    if (this.room <= 0) throw new ModelsBusy();
    return this.#inTurn(() => this.#run(task));
  }

  async #run<T extends ModelTask>(task: T): Promise<ModelResults[T['kind']]> {
    this.#closing.signal.throwIfAborted();
    const worker = (this.#worker ??= this.#start());
    const stop = (): void => void worker.terminate();
    const timer = setTimeout(stop, this.#options.timeoutMs);
    const done = new AbortController();
    const { signal } = done;
    this.#closing.signal.addEventListener('abort', stop, { signal });
    try {
      worker.postMessage(task);
      const [result] = await Promise.race([
        once(worker, 'message', { signal }),
        once(worker, 'exit', { signal }).then(() => {
          throw new Error('The model thread stopped before it answered');
        }),
      ]);
      return result;
    } finally {
      clearTimeout(timer);
      done.abort();
    }
  }

  #start(): Worker {
    const worker = new Worker(this.#options.entry, {
      execArgv: [],
      // The libraries print banners, which must stay out of the server's log.
      stdout: true,
      // Tensors live outside the heap, and a small heap is collected sooner. It saves about 45 MB.
      resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 256 },
    });
    const forget = (): void => {
      if (this.#worker === worker) this.#worker = null;
    };
    worker.stdout.resume();
    return worker.on('error', forget).on('exit', forget);
  }
}

const threads = new WeakMap<Context, ModelThread>();

/** The one thread of a server, shared by face checks and profile photos. */
export function modelsOf(context: Context): ModelThread {
  const thread = threads.get(context) ?? new ModelThread();
  threads.set(context, thread);
  return thread;
}
