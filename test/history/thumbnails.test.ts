import {
  eraseStrayThumbnails,
  fetchMissingThumbnails,
  thumbnailName,
} from '@dewprint/app/history/thumbnails.ts';
import { expect, test } from 'vitest';
import { scanOf } from './support.ts';

function roundOf(scans, names = []) {
  const files = new Set(names);
  const asked = [];
  const folder = {
    names: async () => [...files],
    remove: async (name) => files.delete(name),
    async download(name, isServed) {
      asked.push(name);
      if (!isServed) throw new Error('Not served');
      files.add(name);
    },
  };
  return { folder, scans, signal: new AbortController().signal, files, asked };
}

const SCANS = Array.from({ length: 5 }, () => scanOf('Cream'));
const NAMES = SCANS.map(({ id }) => thumbnailName(id));

test('only the thumbnails of deleted scans are erased', async () => {
  const round = roundOf([SCANS[0]], [NAMES[0], NAMES[1], 'a-journal-photo']);
  await eraseStrayThumbnails(round);
  expect([...round.files]).toEqual([NAMES[0], 'a-journal-photo']);
});

test('missing thumbnails come newest first, past one that fails', async () => {
  const round = roundOf([...SCANS, scanOf('Typed', 'Aqua', { photoCount: 0 })], [NAMES[0]]);
  await expect(fetchMissingThumbnails(round, (id) => id !== SCANS[3].id)).rejects.toThrow();
  expect([...round.files]).toEqual([NAMES[0], NAMES[4], NAMES[2], NAMES[1]]);
});

test('a server that is away is not asked for every thumbnail', async () => {
  const round = roundOf(SCANS);
  await expect(fetchMissingThumbnails(round, () => false)).rejects.toThrow();
  expect(round.asked).toHaveLength(3);
});
