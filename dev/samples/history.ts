import { randomUUID } from 'node:crypto';
import { localDay } from '@dewprint/core/calendar';
import type { ShelfStatus, SkinProfile } from '@dewprint/core/records';
import { lockAccount } from '@dewprint/server/domain/account/users.ts';
import { parseLabelText, type Label } from '@dewprint/server/domain/label/index.ts';
import { applyWrites, saving } from '@dewprint/server/domain/records/write.ts';
import { insertScan, lockScan, updateScan } from '@dewprint/server/domain/scan/queries.ts';
import { saveReport } from '@dewprint/server/domain/scan/transitions.ts';
import type { Transaction } from '@dewprint/server/global/database.ts';
import { digest } from '@dewprint/server/global/hash.ts';
import { storeImages } from '@dewprint/server/global/images/lifecycle.ts';
import type { Services } from '@dewprint/server/global/services.ts';
import { before, DAY } from '@dewprint/server/global/time.ts';
import { labelTextOf, SAMPLE_LABELS, type SampleLabel } from './labels.ts';
import { renderLabel } from './renderLabel.ts';

/** It leaves out linalool, which the sample diary's reactions point to. */
const PROFILE: SkinProfile = {
  skinType: 'combination',
  sensitivity: 'high',
  goals: ['hydration', 'anti-aging', 'barrier'],
  avoidances: ['Methylisothiazolinone', 'Drying alcohols'],
};

interface Chapter {
  daysAgo: number;
  shelf?: ShelfStatus;
  note?: string;
  /** The label's paper and ink. A list without them was typed. */
  colours?: [paper: string, ink: string];
  /** Only so many characters of the list are in view. */
  cutAt?: number;
}

const STORY: Record<string, Chapter> = {
  gentleCleanser: { daysAgo: 150, shelf: 'using', colours: ['#d5ecea', '#17494d'] },
  barrierCream: {
    daysAgo: 148,
    shelf: 'using',
    note: 'Second tub. Nothing else calms my cheeks in winter.',
    colours: ['#cfdff5', '#1b3560'],
  },
  mineralSunscreen: {
    daysAgo: 131,
    shelf: 'using',
    note: 'A slight white cast, but it never stings.',
    colours: ['#fbeab8', '#5c4300'],
  },
  hydratingSerum: { daysAgo: 118, shelf: 'using', colours: ['#2f6f8f', '#ffffff'] },
  drugFactsSunscreen: { daysAgo: 110, shelf: 'finished', colours: ['#f6b94b', '#3d2600'] },
  acidPeel: {
    daysAgo: 95,
    shelf: 'using',
    note: 'Twice a week at most.',
    colours: ['#7c2740', '#fdeef2'],
  },
  foamingWash: { daysAgo: 84, shelf: 'unsuited', colours: ['#1f8a7a', '#ffffff'] },
  niacinamideSerum: { daysAgo: 72, shelf: 'using', colours: ['#dde8cf', '#2b4420'] },
  roseCream: {
    daysAgo: 58,
    shelf: 'unsuited',
    note: 'A present. Smells lovely, but my face itched for days.',
    colours: ['#f6cfd6', '#6b2233'],
  },
  retinolSerum: { daysAgo: 40, shelf: 'using', colours: ['#272b4d', '#f1e9d8'] },
  spotGel: { daysAgo: 30, shelf: 'finished' },
  lavenderCream: { daysAgo: 19, shelf: 'unsuited', colours: ['#cfc0ec', '#37255e'] },
  vitaminCSerum: { daysAgo: 6, shelf: 'want', colours: ['#fbd0a5', '#5e2b00'], cutAt: 111 },
  barrierCreamReformulated: {
    daysAgo: 2,
    note: 'New pack, seen at the chemist.',
    colours: ['#e4eefb', '#1b3560'],
  },
};

function labelOf(sample: SampleLabel): Label {
  const outcome = parseLabelText(labelTextOf(sample));
  if (!outcome.found) throw new Error(`The sample label ${sample.key} has no ingredient list`);
  return outcome.label;
}

/** The pipeline starts from the label's text, since reading every photo would slow the first start. */
async function addScan(services: Services, userId: string, whole: SampleLabel, chapter: Chapter) {
  const { daysAgo, shelf = null, note = '', colours, cutAt } = chapter;
  const sample = cutAt
    ? { ...whole, ingredients: `${whole.ingredients.slice(0, cutAt)}..` }
    : whole;
  const scannedAt = before(services.now(), daysAgo * DAY);
  const jpeg = colours && (await renderLabel(sample, { paper: colours[0], ink: colours[1] }));

  async function record(tx: Transaction, [key]: string[] = []) {
    await lockAccount(tx, userId);
    const photos = key && jpeg ? [{ key, digest: digest(jpeg), reported: true }] : [];
    const blank = await insertScan(tx, { id: randomUUID(), userId }, scannedAt);
    const scan = await updateScan(tx, blank, { shelf, note, photos });
    await saveReport(tx, scan, labelOf(sample), localDay(scannedAt));
    return scan.id;
  }
  return jpeg ? storeImages(services, userId, [jpeg], record) : services.db.transaction(record);
}

/** Gives an account a profile and five months of scans, using no quota. Maps sample keys to ids. */
export async function addSampleHistory(
  services: Services,
  userId: string,
): Promise<Map<string, string>> {
  await services.db.transaction((tx) =>
    applyWrites(tx, userId, [saving('profile', PROFILE)], services.now()),
  );
  const scanIds = new Map<string, string>();
  await Promise.all(
    SAMPLE_LABELS.map(async (sample) => {
      const chapter = STORY[sample.key];
      if (chapter) scanIds.set(sample.key, await addScan(services, userId, sample, chapter));
    }),
  );
  return scanIds;
}

/** Builds the reports again, once the routine and the journal that link to the scans exist. */
export function refreshSampleReports(
  { db, now }: Services,
  userId: string,
  scanIds: ReadonlyMap<string, string>,
): Promise<void> {
  return db.transaction(async (tx) => {
    for (const id of scanIds.values()) {
      const scan = await lockScan(tx, { id, userId });
      if (scan.label) await saveReport(tx, scan, scan.label, localDay(now()));
    }
  });
}
