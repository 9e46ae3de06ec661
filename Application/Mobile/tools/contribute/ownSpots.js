import {callApi} from '../api';
import {createPersistedStore} from '../persistedStore';
import {currentUser} from '../sessionStore';

// One stored row holds this many, also with the longest texts.
const KEPT_OFFLINE = 100;

/** The signed-in user's spots as the server last gave them; null before it has. */
export const useOwnSpots = createPersistedStore(
  'ownSpots',
  {spots: null},
  {partialize: ({spots}) => ({spots: spots && spots.slice(0, KEPT_OFFLINE)})},
);

const without = id => (useOwnSpots.getState().spots ?? []).filter(spot => spot.id !== id);

export function keepOwnSpot(userId, spot) {
  if (currentUser()?.id === userId) useOwnSpots.setState({spots: [spot, ...without(spot.id)]});
}

export const dropOwnSpot = id => useOwnSpots.setState({spots: without(id)});

export async function fetchOwnSpots(services) {
  const [user, before] = [currentUser(), useOwnSpots.getState().spots];
  if (!user) return;
  const {spots} = await callApi(services, {url: '/me/spots'});
  // A send, a withdrawal or another sign-in overtook this answer, which is then out of date.
  if (currentUser()?.id !== user.id || useOwnSpots.getState().spots !== before) {
    await fetchOwnSpots(services);
  } else useOwnSpots.setState({spots});
}
