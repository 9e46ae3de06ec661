// POST   /spots/:id/photos            the spot's author, if not banned
// DELETE /spots/:id/photos/:photoId   the spot's author, if not banned
// GET    /photos/:id, and /thumb      anyone if approved, else its author or a signed link
import {promisify} from 'node:util';
import {idSchema} from '@kerbsight/rules';
import {z} from 'zod';
import {getPhoto} from '../db/photoStore.js';
import {ApiError, found} from '../errors.js';
import {addPhoto, removePhoto} from '../flows/spotPhotos.js';
import {photoFile} from '../photos/folder.js';
import {isSignedLink} from '../photos/links.js';
import {Photo} from './answers.js';
import {chosenId, flag, idParams} from './inputs.js';
import {photoView} from './views.js';

const capturedAt = z.iso
  .datetime({offset: true})
  .optional()
  .transform(text => (text ? new Date(text) : new Date()))
  .pipe(z.date().min(new Date('1970-01-01')).max(new Date('2200-01-01')));

// Private, so that no shared cache goes on serving a photo after it is hidden.
const PICTURE_HEADERS = {
  'Cache-Control': 'private, max-age=86400',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

const pictureRoute = (call, size, summary) => ({
  call,
  summary,
  access: 'optionalDriver',
  params: idParams,
  query: z.object({expires: z.coerce.number().int(), signature: z.hash('sha256')}).partial(),
  statuses: {200: 'A JPEG picture'},
  async handle({user, params, query, res}, {pool, keys, photoDir}) {
    const photo = found(await getPhoto(pool, params.id));
    const visible =
      photo.spotStatus === 'approved' ||
      photo.authorId === user?.id ||
      isSignedLink(keys, photo, query);
    if (!visible) throw new ApiError('notFound');
    const options = {root: photoDir, headers: PICTURE_HEADERS, acceptRanges: false};
    await promisify(res.sendFile).call(res, photoFile(photo.blobKey, size), options);
  },
});

export const photoRoutes = [
  {
    call: 'POST /spots/:id/photos',
    summary: 'Add a photo to a draft: JPEG, PNG or WebP, up to 10 MB and 64 megapixels',
    access: 'contributor',
    limit: 'upload',
    encoding: 'photo',
    params: idParams,
    body: z.object({
      id: chosenId,
      pHash: z.hex().length(16).optional().describe('The phone’s hash. The server’s own decides.'),
      capturedInApp: flag.prefault('false'),
      capturedAt,
    }),
    answer: Photo,
    statuses: {201: 'The new photo', 200: 'The photo that already has this id'},
    async handle({user, params, body, file, res}, context) {
      if (!file) throw new ApiError('invalidInput', {fields: {photo: 'required'}});
      const upload = {...body, bytes: file.buffer};
      const {photo, created} = await addPhoto(context, user, params.id, upload);
      res.status(created ? 201 : 200);
      return photoView(context, photo);
    },
  },
  {
    call: 'DELETE /spots/:id/photos/:photoId',
    summary: 'Remove a photo from a draft',
    access: 'contributor',
    params: idParams.extend({photoId: idSchema}),
    handle: ({user, params}, context) => removePhoto(context, user, params.id, params.photoId),
  },
  pictureRoute('GET /photos/:id', 'full', 'A photo, at most 2,048 pixels a side'),
  pictureRoute('GET /photos/:id/thumb', 'thumb', 'A thumbnail, at most 480 pixels a side'),
];
