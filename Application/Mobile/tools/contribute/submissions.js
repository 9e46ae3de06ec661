// A submission is one line of My submissions: a draft on this phone, a spot on the server, or both.
import {canDo} from '@kerbsight/rules';
import {randomUUID} from 'expo-crypto';
import {callApi} from '../api';
import {forgetSpots} from '../parking/spotCache';
import {currentUser} from '../sessionStore';
import {draftFromSpot, drafts, isBlank, ownDrafts, removeDraft} from './drafts';
import {dropOwnSpot, keepOwnSpot, useOwnSpots} from './ownSpots';

const ofDraft = ({id, fields, photos, queued, problem, updatedAt}) => ({
  id,
  ...fields,
  photos,
  problem,
  status: (queued && 'queued') || (problem && 'returned') || 'draft',
  at: updatedAt,
});

const ofSpot = spot => ({...spot, at: Date.parse(spot.submittedAt ?? spot.createdAt)});

/** The user's submissions, newest first. Beside the server's statuses there are queued and returned. */
export function listSubmissions(userId, draftsById, spots) {
  const local = Object.values(draftsById).filter(
    draft => draft.userId === userId && !isBlank(draft),
  );
  const remote = (spots ?? []).filter(spot => !local.some(({id}) => id === spot.id));
  return [...local.map(ofDraft), ...remote.map(ofSpot)].sort((a, b) => b.at - a.at);
}

async function act(services, id, action, data) {
  const userId = currentUser().id;
  const {spot} = await callApi(services, {method: 'post', url: `/spots/${id}/${action}`, data});
  keepOwnSpot(userId, spot);
  return spot;
}

export const withdraw = (services, {id}) => act(services, id, 'withdraw');

/** Resolves to the draft in which to edit a submission. A rejected one is copied into a new draft. */
export async function reopen(services, submission) {
  const {id, status} = submission;
  if (drafts.get(id)) return drafts.update(id, {queued: false});
  return draftFromSpot(
    canDo(status, 'copy') ? await act(services, id, 'copy', {id: randomUUID()}) : submission,
  );
}

export async function discard(services, {id}) {
  const draft = drafts.get(id);
  if (!draft || draft.onServer) {
    // If the spot was submitted after all, only this phone's later edits go.
    const harmless = draft ? ['notFound', 'invalidState'] : ['notFound'];
    await callApi(services, {method: 'delete', url: `/spots/${id}`}).catch(error => {
      if (!harmless.includes(error.code)) throw error;
    });
    dropOwnSpot(id);
  }
  await removeDraft(services, id);
}

/** Clears the phone of a user's drafts and spots, once their account is deleted. */
export async function forgetContributions(services, user) {
  await forgetSpots((useOwnSpots.getState().spots ?? []).map(spot => spot.id));
  for (const {id} of ownDrafts(user)) await removeDraft(services, id);
}
