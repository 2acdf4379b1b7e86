import { findRescans } from '@dewprint/core/history';
import { SCAN_LIMIT } from '@dewprint/core/records';
import { addSampleHistory, refreshSampleReports } from '@dewprint/dev/samples/history.ts';
import { SAMPLE_LABELS } from '@dewprint/dev/samples/labels.ts';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from './support/index.ts';

test('the sample history has a report for every label and uses no quota', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const account = await server.createAccount({ pro: true });

  const ids = await addSampleHistory(server.services, account.id);
  await refreshSampleReports(server.services, account.id, ids);

  const scans = (await account.get('/scans')).body.items;
  const scanOf = (key: string) => scans.find(({ id }) => id === ids.get(key));
  for (const { key, productName } of SAMPLE_LABELS) {
    const read = key === 'vitaminCSerum' ? 'partial' : 'complete';
    expect(scanOf(key)).toMatchObject({ productName, status: 'ready', summary: { read } });
  }
  expect(new Set(scans.map(({ createdAt }) => createdAt.slice(0, 7))).size).toBeGreaterThan(4);
  expect(await server.imageKeys()).toHaveLength(SAMPLE_LABELS.length - 1);
  expect((await account.get('/me')).body.scansLeft).toBe(SCAN_LIMIT);

  const rescans = scans.flatMap((scan) => findRescans(scan, scans));
  expect(rescans.map(({ other, finding }) => [other.productName, finding])).toEqual([
    ['Stillwater Barrier Cream', 'changed'],
    ['Stillwater Barrier Cream', 'changed'],
  ]);
});
