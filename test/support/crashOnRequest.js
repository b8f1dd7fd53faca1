// Preloaded into a server process. `/block` occupies a libuv thread, and `/crash` throws uncaught.
import { pbkdf2 } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';

const ITERATION_COUNT = 1_000_000;

subscribe('http.server.request.start', ({ request }) => {
  if (request.url === '/block') pbkdf2('', '', ITERATION_COUNT, 64, 'sha512', () => undefined);
  if (request.url === '/crash') throw new Error('Crash requested by the test');
});
