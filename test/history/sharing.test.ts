import { historyCsv, shareText } from '@dewprint/core/history';
import { DISCLAIMER } from '@dewprint/core/report';
import { expect, test } from 'vitest';
import { entryWith, failedScan, linksOf, reportOf, scanOf, stepWith } from './support.ts';

const share = (scan, avoidances) =>
  shareText(scan, reportOf(scan, { scores: { packaging: null } }), avoidances);
const csvRows = (scans, avoidances, links) =>
  historyCsv(scans, {
    avoidances,
    linksOf: linksOf(links),
    reportOf: (id) =>
      reportOf(
        scans.find((scan) => scan.id === id),
        { scores: { packaging: null } },
      ),
  })
    .split('\r\n')
    .slice(1);

test('shared text has the report and the disclaimer, but not the note', () => {
  const text = share(scanOf('Balm', 'Aqua, Squalane', { note: 'Secret' }), ['lanolin']);
  expect(text).toContain('Checked for what I avoid: lanolin\nNone found.');
  expect(text).toContain('Score: 70 out of 100 (good)');
  expect(text).toContain('Packaging: not assessed');
  expect(text).toContain('Ingredients\nAqua, Squalane');
  expect(text).toContain(DISCLAIMER);
  expect(text).not.toContain('Secret');
});

test('nothing uncertain leaves the app as an all-clear', () => {
  const partial = scanOf('Half', 'Aqua', { read: 'partial', overall: 90 });
  for (const scan of [partial, scanOf('Scented', 'Aqua, Parfum')]) {
    for (const text of [share(scan, ['linalool']), csvRows([scan], ['linalool'])[0]]) {
      expect(text).toContain('Can’t rule out linalool');
      expect(text).not.toContain('None found');
    }
  }
  for (const text of [share(partial, []), csvRows([partial], [])[0]]) {
    expect(text).toMatch(/provisional/i);
    expect(text).not.toMatch(/good|None found/i);
  }
});

test('CSV has a row for each report, in which no text is a formula', () => {
  const scan = scanOf('=1+1', 'Aqua, 1,2-Hexanediol, Linalool', { note: '@home', shelf: 'using' });
  const links = { steps: [stepWith(scan)], journal: [entryWith([scan])] };
  const rows = csvRows([scan, failedScan()], ['linalool'], links);
  expect(rows.map((row) => row.replace(/^2027-01-\d\d,/, ''))).toEqual([
    `"'=1+1",Moisturiser,70,Good,Complete,Contains Linalool,,Using,"'@home",Morning,1 reaction,60,60,60,60,,60,60,"Aqua; 1,2-Hexanediol; Linalool"`,
  ]);
});
