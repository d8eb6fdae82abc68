export type Network = (url: string, init: RequestInit) => Promise<Response>;

const createNetworkError = () => new TypeError('Network request failed');

async function* streamFirstHalf(bytes: Uint8Array) {
  yield bytes.subarray(0, bytes.length / 2);
  throw createNetworkError();
}

/** What can lie between a phone and the real server. */
export const networks = {
  online: (url, init) => fetch(url, init),
  offline: () => Promise.reject(createNetworkError()),
  losingReplies: async (url, init) => {
    await (await fetch(url, init)).arrayBuffer();
    throw createNetworkError();
  },
  cuttingUploads: (url, init) => {
    const { body } = init;
    if (!(body instanceof Uint8Array)) return fetch(url, init);
    const headers = { ...init.headers, 'content-length': String(body.length) };
    return fetch(url, { ...init, headers, body: streamFirstHalf(body), duplex: 'half' });
  },
  unavailable: async () => {
    const problem = { title: 'Unavailable', status: 503, code: 'serviceUnavailable', detail: '' };
    return Response.json(problem, { status: problem.status });
  },
} satisfies Record<string, Network>;

/** The server answers the first request that matches `pattern`, and the reply waits for `release`. */
export function createSlowNetwork(pattern: RegExp) {
  const answered = createSignal();
  const released = createSignal();
  let hasMatched = false;

  const network: Network = async (url, init) => {
    if (hasMatched || !pattern.test(`${init.method} ${url}`)) return fetch(url, init);
    hasMatched = true;
    const response = await fetch(url, init);
    answered.resolve();
    await released.promise;
    return response;
  };
  return { network, answered: answered.promise, release: released.resolve };
}

export function createSignal() {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
