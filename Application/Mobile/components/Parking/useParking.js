import {boxContains} from '@kerbsight/rules';
import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {toPins} from '../../tools/parking/describeSpot';
import {boxOf, byDistance, freeAt, searchSpots, withinReach} from '../../tools/parking/findSpots';
import {expireAreas} from '../../tools/parking/spotSync';
import useAreaSync from './useAreaSync';
import useCachedSpots from './useCachedSpots';
import useMapCamera from './useMapCamera';
import useMinute from './useMinute';
import usePosition from './usePosition';

const SPOT_ZOOM = 16;
// A chosen pin is brought this far above the middle, where its card does not cover it.
const CARD_LIFT = 70;

/** The state of the Parking tab. `wanted` is a spot that another screen asks it to show. */
export default function useParking(wanted) {
  const {i18n} = useTranslation();
  const focused = useIsFocused();
  const all = useCachedSpots();
  const now = useMinute();
  const position = usePosition({ask: true});
  const camera = useMapCamera(position);
  const sync = useAreaSync(camera.view);
  const [listed, setListed] = useState(false);
  const [query, setQuery] = useState('');
  const [onlyFree, setOnlyFree] = useState(false);
  const [selectedId, select] = useState(null);
  const {view, showSpots} = camera;

  const settledQuery = useDeferredValue(query);
  const spots = useMemo(() => {
    const found = searchSpots(all ?? [], settledQuery);
    return onlyFree ? found.filter(freeAt(now)) : found;
  }, [all, settledQuery, onlyFree, now]);
  const pins = useMemo(
    () => (listed ? undefined : toPins(spots, now, i18n.language)),
    [listed, spots, now, i18n.language],
  );

  useEffect(() => {
    if (!focused) expireAreas();
  }, [focused]);

  useEffect(() => {
    if (!wanted) return;
    setListed(false);
    setQuery('');
    setOnlyFree(false);
    select(wanted.id);
    showSpots({type: 'view', centre: wanted, zoom: SPOT_ZOOM, lift: CARD_LIFT, jump: true});
  }, [wanted, showSpots]);

  // A driver who looks at another part of town wants the spots nearest to that.
  const fromMe = position !== null && (camera.leader !== 'user' || boxContains(view.box, position));
  const rows = useMemo(() => {
    if (!listed) return [];
    if (!view) return spots.map(spot => ({spot}));
    const sorted = byDistance(spots, fromMe ? position : view.centre);
    return settledQuery ? sorted : withinReach(sorted, view.box);
  }, [listed, spots, view, fromMe, position, settledQuery]);

  return {
    all,
    spots,
    pins,
    rows,
    now,
    position,
    camera,
    sync,
    listed,
    query,
    onlyFree,
    setOnlyFree,
    fromMe,
    selected: useMemo(() => spots.find(spot => spot.id === selectedId), [spots, selectedId]),
    select(id) {
      const centre = pins?.find(pin => pin.id === id);
      select(id);
      if (centre) showSpots({type: 'view', centre, lift: CARD_LIFT});
    },
    search(text) {
      setQuery(text);
      if (text) setListed(true);
    },
    showAll() {
      setQuery('');
      setOnlyFree(false);
    },
    showList: () => setListed(true),
    showMap() {
      setListed(false);
      if (query && spots.length > 0) showSpots({type: 'fit', box: boxOf(spots)});
    },
  };
}
