import { expect, it } from 'vitest';
import { createLog } from './log.ts';

it("logs an error's kind, code and place, and none of its text", () => {
  const lines: string[] = [];
  const log = createLog('info', { write: (line) => lines.push(line) });
  const cause = Object.assign(new TypeError('my diary'), { code: '23505', detail: 'my diary' });
  log.error({ error: new Error('params: my diary\n    at my diary (note)', { cause }) }, 'Failed');

  expect(lines[0]).not.toContain('my diary');
  expect(JSON.parse(lines[0]).error).toMatchObject({
    stack: expect.arrayContaining([expect.stringContaining('log.test.ts')]),
    cause: { type: 'TypeError', code: '23505' },
  });
});
