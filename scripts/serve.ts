import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** As plain as any static host: no fallback page and no isolation headers. */
export async function serve(
  directory: string,
  port = 0,
): Promise<{ url: string; close(): Promise<void> }> {
  if (!existsSync(directory)) throw new Error(`${directory} is missing. Run: npm run build`);

  // `dev` looks files up on each request, so a rebuild needs no restart.
  const server = createServer(sirv(directory, { dev: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

if (require.main === module) {
  void serve('dist', Number(process.env.PORT ?? 4173)).then(({ url }) => {
    console.log(`Serving dist/ at ${url}`);
  });
}
