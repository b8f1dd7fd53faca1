import { once } from 'node:events';
import { createServer } from 'node:net';
import { ConfigurationError } from '../apps/server/src/settings';

export const HOST = '127.0.0.1';
export const PORTS = { server: 3000, phone: 8081, mailViewer: 1080 };

export async function assertPortsAreFree(): Promise<void> {
  for (const port of Object.values(PORTS)) {
    const probe = createServer().listen(port, HOST);
    await once(probe, 'listening').catch(() => {
      throw new ConfigurationError(
        `Port ${port} is in use. Stop the program that has it, such as another "npm run dev", and try again.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
