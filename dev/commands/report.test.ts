import { UNREADABLE_LABEL } from '@dewprint/core/records';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const FILES = {
  'list.txt': '\ufeffAqua\r\nGlycerin\r\nParfum\r\n',
  'broken.json': '{',
  'letter.txt': 'Dear customer, thank you for your order.',
  'badContext.json': JSON.stringify({ labelText: 'Aqua', context: { today: 'Monday' } }),
  'noPhoto.json': JSON.stringify({ photos: ['absent.jpg'] }),
  'request.json': JSON.stringify({
    labelText: 'Aqua, Glycerin, Parfum',
    category: 'serum',
    context: {
      profile: { avoidances: ['fragrance'] },
      journal: [{ kind: 'drySpell', date: '2027-01-02' }],
    },
  }),
};

test('prints a line for each file, and goes on after a bad one', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'dewprint-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, text] of Object.entries(FILES)) writeFileSync(path.join(folder, name), text);

  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', path.join(import.meta.dirname, 'report.ts'), ...Object.keys(FILES)],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: folder } },
  );

  const failed = (reason) => ({
    status: 'failed',
    failReason: expect.stringContaining(reason),
    report: null,
  });
  const flags = (...matches) => ({ ingredients: matches.map((avoidMatch) => ({ avoidMatch })) });
  expect(
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { file: 'list.txt', status: 'ready', failReason: null, report: flags(false, false, false) },
    failed('not valid JSON'),
    failed(UNREADABLE_LABEL),
    failed('YYYY-MM-DD'),
    failed('absent.jpg'),
    { status: 'ready', category: 'serum', report: flags(false, false, true) },
  ]);
});
