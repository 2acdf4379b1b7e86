// The other end of labelReader.ts: answers each message of photos with an outcome or an error.
import { on } from 'node:events';
import { loadVocabulary, readLabel } from '../label/index.ts';
import { createReader } from '../reader/index.ts';

// A stop signal often goes to the whole process group. The parent ends us once its scan is done.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
// An orderly exit would wait for the networks' threads.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
// The parent logs it without its message, which may quote the label.
process.once('uncaughtException', (error) => process.send?.(error));

const reader = await createReader();
loadVocabulary();
process.send?.('ready');
for await (const [jpegs] of on(process, 'message')) {
  process.send?.(await readLabel(reader, jpegs as Buffer[]));
}
