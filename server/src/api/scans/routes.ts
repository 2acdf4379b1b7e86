import {
  datedRequestSchema,
  newScanRequestSchema,
  rebuildRequestSchema,
  scanProgressSchema,
} from '@dewprint/core/api';
import { utcDay, type Day } from '@dewprint/core/calendar';
import { idSchema, MAX_SCAN_PHOTOS } from '@dewprint/core/records';
import { scanWithReportSchema } from '@dewprint/core/report';
import { z } from 'zod';
import { requireScan } from '#server/domain/scan/queries.ts';
import { toScanWithReport } from '#server/domain/scan/rows.ts';
import type { ScanRow } from '#server/domain/scan/tables.ts';
import { route } from '#server/global/http/route.ts';
import { Refusal } from '#server/global/refusal.ts';
import type { Services } from '#server/global/services.ts';
import { loadPhoto, loadThumbnail } from './photos.ts';
import { cancelScan, createTypedScan, rebuildScan, removeScan, retryScan } from './service.ts';
import { addPhotos, createPhotoScan } from './upload.ts';

interface DatedCall {
  services: Services;
  body: { today?: Day };
  photos: Buffer[];
}

const params = z.object({ id: idSchema });

const scanOf = (call: { user: { id: string }; params: { id: string } }) => ({
  id: call.params.id,
  userId: call.user.id,
});
const todayOf = ({ services, body }: DatedCall) => body.today ?? utcDay(services.now());
const progressOf = ({ id, status }: ScanRow) => ({ id, status });

function uploadOf(call: DatedCall) {
  if (!call.photos.length) {
    throw new Refusal('invalid_input', { message: 'Add a photo of the label' });
  }
  return { jpegs: call.photos, today: todayOf(call) };
}

export const scanRoutes = [
  route({
    method: 'post',
    path: '/scans',
    summary: 'Scan photos of a label, or its typed text; sending the same id again is harmless',
    pro: true,
    body: newScanRequestSchema,
    photos: MAX_SCAN_PHOTOS,
    response: scanProgressSchema,
    refusals: ['not_found', 'conflict', 'scan_limit', 'too_many_tries'],
    async handle(call) {
      const { services, user, body, photos } = call;
      const ref = { id: body.id, userId: user.id };
      if (!body.labelText) return progressOf(await createPhotoScan(services, ref, uploadOf(call)));
      if (photos.length) {
        throw new Refusal('invalid_input', { message: 'Send photos or a typed list, not both' });
      }
      return progressOf(await createTypedScan(services, ref, body.labelText, todayOf(call)));
    },
  }),
  route({
    method: 'get',
    path: '/scans/:id',
    summary: 'A scan, with its stage and its report',
    params,
    response: scanWithReportSchema,
    refusals: ['not_found'],
    handle: async (call) => toScanWithReport(await requireScan(call.services.db, scanOf(call))),
  }),
  route({
    method: 'delete',
    path: '/scans/:id',
    summary: 'Delete a scan with its photos and report, and unlink it; it still counts',
    params,
    refusals: ['not_found'],
    handle: (call) => removeScan(call.services, scanOf(call)),
  }),
  route({
    method: 'post',
    path: '/scans/:id/photos',
    summary: 'Add photos and read the label again; sending the same photo again is harmless',
    pro: true,
    params,
    body: datedRequestSchema,
    photos: MAX_SCAN_PHOTOS,
    response: scanProgressSchema,
    refusals: ['not_found', 'scan_limit', 'too_many_tries'],
    handle: async (call) =>
      progressOf(await addPhotos(call.services, scanOf(call), uploadOf(call))),
  }),
  route({
    method: 'post',
    path: '/scans/:id/retry',
    summary: 'Read a failed scan again',
    pro: true,
    params,
    body: datedRequestSchema,
    response: scanProgressSchema,
    refusals: ['not_found', 'scan_limit', 'too_many_tries'],
    handle: async (call) => progressOf(await retryScan(call.services, scanOf(call), todayOf(call))),
  }),
  route({
    method: 'post',
    path: '/scans/:id/cancel',
    summary:
      'Stop a reading: a new scan is removed and not counted, and any other keeps its report',
    params,
    refusals: ['not_found', 'too_many_tries'],
    handle: (call) => cancelScan(call.services, scanOf(call)),
  }),
  route({
    method: 'post',
    path: '/scans/:id/rebuild',
    summary: 'Correct or refresh a report; it uses no quota',
    pro: true,
    params,
    body: rebuildRequestSchema,
    response: scanWithReportSchema,
    refusals: ['not_found', 'conflict', 'too_many_tries'],
    handle: async (call) =>
      toScanWithReport(await rebuildScan(call.services, scanOf(call), call.body, todayOf(call))),
  }),
  route({
    method: 'get',
    path: '/scans/:id/photos/:index',
    summary: "One of a scan's photos, counted from 0",
    params: params.extend({ index: z.coerce.number().int().min(0) }),
    response: 'image/jpeg',
    refusals: ['not_found'],
    handle: (call) => loadPhoto(call.services, scanOf(call), call.params.index),
  }),
  route({
    method: 'get',
    path: '/scans/:id/thumbnail',
    summary: "A small square from a scan's first photo",
    params,
    response: 'image/jpeg',
    refusals: ['not_found'],
    handle: (call) => loadThumbnail(call.services, scanOf(call)),
  }),
];
