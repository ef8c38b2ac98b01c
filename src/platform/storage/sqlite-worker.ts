// expo-sqlite can neither be given a worker nor end one, so its call of the constructor is caught.

declare global {
  /** Started by the built page before any other script; see scripts/build-web.ts. */
  var earlySqliteWorker: Worker | undefined;
}

/** Hands expo-sqlite the worker that is already running, and ends it when `leaving` aborts. */
export function manageSqliteWorker(leaving: AbortSignal): void {
  let worker = globalThis.earlySqliteWorker;
  leaving.addEventListener('abort', () => worker?.terminate());

  globalThis.Worker = new Proxy(Worker, {
    construct: (Native, [url, options]) => (worker ??= new Native(url, options)),
  });
}
