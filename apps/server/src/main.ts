import { Worker } from 'node:worker_threads';
// sharp requires that the main thread loads it before a worker thread does.
import 'sharp';

// With Node's default heap limit, V8 lets the heap grow to four times its live size between
// collections; with this limit, to less than twice. Only a worker's limits can be set from code.
const resourceLimits = { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 24 };

const serverThread = new Worker(new URL('./serverThread.js', import.meta.url), { resourceLimits });
serverThread.on('exit', (exitCode) => (process.exitCode = exitCode));
serverThread.once('message', () => {
  // The listeners stay, because npm forwards a signal that the terminal has also sent.
  const forwardSignal = (signal: NodeJS.Signals) => serverThread.postMessage(signal);
  process.on('SIGINT', forwardSignal).on('SIGTERM', forwardSignal);
});
