// A thread does not inherit its parent's TypeScript loader, so this entry is plain JavaScript.
import { parentPort } from 'node:worker_threads';
import { register } from 'tsx/esm/api';

register();
const { loadTasks } = await import('./tasks.ts');
const tasks = await loadTasks();

parentPort.on('message', ({ name, input }) =>
  tasks[name](...input).then(
    (output) => parentPort.postMessage({ output }),
    (error) => parentPort.postMessage({ error }),
  ),
);
parentPort.postMessage('ready');
