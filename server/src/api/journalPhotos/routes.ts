import { idSchema } from '@dewprint/core/records';
import { z } from 'zod';
import { route } from '#server/global/http/route.ts';
import { loadPhoto, savePhoto } from './photos.ts';

const photoAddress = {
  path: '/journal/:id/photos/:photoId',
  params: z.object({ id: idSchema, photoId: idSchema }),
};

export const journalPhotoRoutes = [
  route({
    ...photoAddress,
    method: 'put',
    summary: 'Store a photo that the entry lists in photoIds; sending it again is harmless',
    photos: 1,
    refusals: ['not_found'],
    handle: ({ services, user, params: { id, photoId }, photos }) =>
      savePhoto(services, { userId: user.id, entryId: id, photoId }, photos),
  }),
  route({
    ...photoAddress,
    method: 'get',
    summary: 'A photo of a journal entry',
    response: 'image/jpeg',
    refusals: ['not_found'],
    handle: ({ services, user, params: { id, photoId } }) =>
      loadPhoto(services, { userId: user.id, entryId: id, photoId }),
  }),
];
