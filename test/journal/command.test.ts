import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays } from '@dewprint/core/calendar';
import { sampleDiary } from '@dewprint/dev/samples/diary.ts';
import { labelTextOf, SAMPLE_LABELS } from '@dewprint/dev/samples/labels.ts';
import { expect, it, onTestFinished } from 'vitest';
import { span, TODAY } from './support.ts';

const scanIds = Object.fromEntries(SAMPLE_LABELS.map(({ key }) => [key, randomUUID()]));
const scans = SAMPLE_LABELS.map((sample) => ({
  id: scanIds[sample.key],
  productName: sample.productName,
  labelText: labelTextOf(sample),
}));

it('prints the sample diary’s pattern and suspect, whatever weekday it ends on', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'insights-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const diaries = span(6)
    .map((shift) => addDays(TODAY, shift))
    .map((today) => ({ today, scans, ...sampleDiary(today, scanIds) }));
  const texts = ['{broken', '{}', ...diaries.map((diary) => JSON.stringify(diary))];
  const files = texts.map((_, index) => join(folder, `${index}.json`));
  await Promise.all(files.map((file, index) => writeFile(file, texts[index])));

  const { stdout } = spawnSync('npm', ['run', '-s', 'insights', '--', ...files]);
  const lines = String(stdout).trim().split('\n');
  const [broken, empty, ...results] = lines.map((line) => JSON.parse(line));

  expect(broken.error).toContain('not valid JSON');
  expect(empty).toEqual({ file: files[1], patterns: [], suspects: [] });
  expect(results).toHaveLength(7);
  const peel = diaries[0].steps.find(({ scanId }) => scanId === scanIds.acidPeel);
  for (const { patterns, suspects } of results) {
    expect(patterns).toMatchObject([{ stepId: peel.id, kind: 'drySpell' }]);
    expect(suspects[0].name).toBe('Linalool');
  }
});
