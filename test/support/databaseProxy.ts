import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** The AuthenticationOk and ReadyForQuery messages of PostgreSQL's protocol. */
const START_UP_REPLY = Buffer.from('520000000800000000' + '5a0000000549', 'hex');

/** Listens in front of the database until the test ends, and returns its own `DATABASE_URL`. */
async function startProxy(
  databaseUrl: string,
  handleClient: (client: Socket, connectUpstream: () => Socket) => void,
) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets: Socket[] = [];
  function trackSocket(socket: Socket) {
    sockets.push(socket.on('error', () => undefined));
    return socket;
  }
  const listener = createServer((client) =>
    handleClient(trackSocket(client), () => trackSocket(connect(Number(port || 5432), hostname))),
  ).listen(0, '127.0.0.1');
  onTestFinished(() => {
    listener.close();
    for (const socket of sockets) socket.destroy();
  });
  await once(listener, 'listening');
  url.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return url.href;
}

/** `silenceConnections` drops all later traffic of the open connections, without closing them. */
export async function startFailoverProxy(databaseUrl: string) {
  const sockets: Socket[] = [];
  const url = await startProxy(databaseUrl, (client, connectUpstream) => {
    const upstream = connectUpstream();
    client.pipe(upstream).pipe(client);
    sockets.push(client, upstream);
  });
  function silenceConnections() {
    for (const socket of sockets.splice(0)) socket.unpipe().resume();
  }
  return { url, silenceConnections };
}

/** Serves every client from one backend, as an otherwise idle pooler in transaction mode does. */
export function startTransactionPooler(databaseUrl: string) {
  let upstream: Socket | undefined;
  let activeClient: Socket;
  return startProxy(databaseUrl, (client, connectUpstream) => {
    let isStartUpSkipped = upstream !== undefined;
    upstream ??= connectUpstream().on('data', (chunk) => activeClient.write(chunk));
    client.on('data', (chunk) => {
      activeClient = client;
      if (isStartUpSkipped) client.write(START_UP_REPLY);
      else upstream?.write(chunk);
      isStartUpSkipped = false;
    });
  });
}
