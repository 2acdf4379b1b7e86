import {
  addedAvoidances,
  browseScans,
  describeDeletion,
  describeScreening,
  groupScreened,
  NO_FILTERS,
  passesFilters,
  screenScan,
  sortScans,
} from '@dewprint/core/history';
import { expect, onTestFinished, test, vi } from 'vitest';
import { entryWith, failedScan, linksOf, namesByGroup, scanOf, stepWith } from './support.ts';

const SCANS = [
  scanOf('SPF 100', 'Aqua, Linalool', { overall: 39, category: 'sunscreen', shelf: 'using' }),
  scanOf('spf 30', 'Aqua, Zinc Oxide', { overall: 70, category: 'sunscreen' }),
  scanOf('Éclat', 'Aqua, Parfum', { overall: 69, shelf: 'using' }),
  scanOf('Half', 'Aqua', { overall: 95, read: 'partial' }),
  failedScan(),
];
const namesOf = (scans) => scans.map(({ productName }) => productName);

test.each([
  ['newest', ['New scan', 'Half', 'Éclat', 'spf 30', 'SPF 100']],
  ['oldest', ['SPF 100', 'spf 30', 'Éclat', 'Half', 'New scan']],
  ['highest', ['spf 30', 'Éclat', 'SPF 100', 'Half', 'New scan']],
  ['lowest', ['SPF 100', 'Éclat', 'spf 30', 'Half', 'New scan']],
  ['name', ['Éclat', 'Half', 'New scan', 'spf 30', 'SPF 100']],
])('sorts by %s', (sort, names) => expect(namesOf(sortScans(SCANS, sort))).toEqual(names));

test.each([
  [{}, namesOf(SCANS)],
  [{ bands: ['good'] }, ['spf 30']],
  [{ bands: ['poor', 'provisional'] }, ['SPF 100', 'Half']],
  [{ categories: ['sunscreen'], shelves: ['using'] }, ['SPF 100']],
  [{ avoided: 'some' }, ['SPF 100', 'Éclat', 'Half']],
  [{ avoided: 'none' }, ['spf 30']],
])('filters by %j, and passes nothing uncertain as good or clear', (filters, names) => {
  const passes = (scan) => passesFilters(scan, { ...NO_FILTERS, ...filters }, ['linalool']);
  expect(namesOf(SCANS.filter(passes))).toEqual(names);
});

test('months are those of the phone’s time zone', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  onTestFinished(vi.unstubAllEnvs);
  const stamps = [
    '2027-01-31T11:00:00.000Z',
    '2027-01-31T10:59:59.999Z',
    '2026-01-15T00:00:00.000Z',
  ];
  const scans = stamps.map((createdAt, at) => scanOf(`${at}`, 'Aqua', { createdAt }));
  const months = { 'February 2027': ['0'], 'January 2027': ['1'], 'January 2026': ['2'] };
  expect(namesByGroup(browseScans(scans, 'newest'))).toEqual(months);
  expect(namesByGroup(browseScans(scans.reverse(), 'oldest'))).toEqual(months);
});

test('a new avoidance lists the routine first, also where it is only in doubt', () => {
  expect(addedAvoidances(['Parabens'], ['parabens', 'Linalool'])).toEqual(['Linalool']);
  const hits = SCANS.flatMap((scan) => screenScan(scan, ['Linalool']) ?? []);
  const steps = [stepWith(SCANS[2]), stepWith(SCANS[0], { endedOn: '2027-02-01' })];
  expect(Object.entries(namesByGroup(groupScreened(hits, linksOf({ steps }))))).toEqual([
    ['In your routine', ['Éclat']],
    ['In your history', ['SPF 100']],
    ['Can’t rule out', ['Half']],
  ]);
  expect(describeScreening(hits, ['Linalool'], 4).title).toBe('1 product contains Linalool');
});

test('an avoidance that nothing is known by clears no product', () => {
  const hits = SCANS.flatMap((scan) => screenScan(scan, ['zzyzx']) ?? []);
  expect(describeScreening(hits, ['zzyzx'], 4).title).toBe('Can’t rule out zzyzx in 4 products');
});

test('a deletion names its steps, and counts a shared entry once', () => {
  const scans = SCANS.slice(0, 2);
  const links = linksOf({ steps: [stepWith(scans[0])], journal: [entryWith(scans)] });
  expect(describeDeletion(scans, links)).toMatchObject({
    names: 'SPF 100 and spf 30',
    consequences: [
      { title: '2 reports and 2 photos will be erased' },
      { title: '1 routine step will stay, unlinked', detail: 'SPF 100 (morning)' },
      { title: '1 journal entry will stay, unlinked' },
    ],
  });
});
