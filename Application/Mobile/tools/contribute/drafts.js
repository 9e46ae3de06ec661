import {SPOT_FIELDS} from '@kerbsight/rules';
import {randomUUID} from 'expo-crypto';
import pick from 'lodash/pick';
import {createRecordTable} from '../recordTable';
import {currentUser} from '../sessionStore';

const EMPTY_FIELDS = {
  lat: null,
  lng: null,
  addressText: '',
  description: '',
  freeConditions: '',
  hours: null,
  maxStayMinutes: null,
};

/**
 * Spots being written: {id, userId, fields, photos, updatedAt}. The outbox adds `queued` (the user
 * chose to submit it), `confirmOrdinary`, `onServer`, `submitTried` and `problem` (why it came back).
 */
export const drafts = createRecordTable(
  'spotDraft',
  draft => draft.userId && draft.fields && Array.isArray(draft.photos),
);

export const draftFolder = id => `spotDrafts/${id}`;

export const isBlank = ({fields, photos}) =>
  photos.length === 0 &&
  !(fields.addressText + fields.description + fields.freeConditions).trim() &&
  !fields.hours;

/** The drafts of a user, by default the signed-in one, oldest first. */
export const ownDrafts = (user = currentUser()) =>
  drafts
    .all()
    .filter(draft => draft.userId === user?.id)
    .sort((a, b) => a.updatedAt - b.updatedAt);

const putDraft = draft => drafts.put({userId: currentUser().id, updatedAt: Date.now(), ...draft});

export const startDraft = () => putDraft({id: randomUUID(), fields: EMPTY_FIELDS, photos: []});

/** Continues a spot that the server holds. Its photos stay there, already blurred. */
export const draftFromSpot = spot =>
  putDraft({id: spot.id, fields: pick(spot, SPOT_FIELDS), photos: spot.photos, onServer: true});

export const saveFields = (id, fields) => drafts.update(id, {fields, updatedAt: Date.now()});

export async function removeDraft({files}, id) {
  await drafts.remove([id]);
  await files.remove(draftFolder(id));
}

/** Reads the drafts, and clears away empty ones and the photos of those that are gone. */
export async function loadDrafts({files}) {
  await drafts.load();
  await drafts.remove(
    drafts
      .all()
      .filter(isBlank)
      .map(draft => draft.id),
  );
  for (const {name, uri} of await files.list('spotDrafts')) {
    if (!drafts.get(name) && !drafts.use.getState().unreadable.includes(name)) {
      await files.remove(uri);
    }
  }
}
