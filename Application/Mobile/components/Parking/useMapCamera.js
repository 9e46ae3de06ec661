import {boxContains} from '@kerbsight/rules';
import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useMapMemory} from '../../tools/parking/spotCache';
import {viewAround} from '../../tools/parking/spotSync';

const STREET_ZOOM = 14.4;

/**
 * Where the map looks. `leader` says who chose that: the phone's `position`, which is then kept in
 * view, the `user` by hand, or `spots` that were to be shown.
 */
export default function useMapCamera(position) {
  const [initial] = useState(() => useMapMemory.getState().camera ?? {zoom: STREET_ZOOM});
  const [shown, setShown] = useState(null);
  const [move, setMove] = useState();
  const [leader, setLeader] = useState('position');

  const follow = useEffectEvent(() => {
    const inView = move && shown && boxContains(shown.box, position);
    if (leader === 'position' && !inView) {
      setMove({type: 'view', centre: position, zoom: STREET_ZOOM, jump: true});
    }
  });
  useEffect(() => {
    if (position) follow();
  }, [position]);

  // Until the map has drawn, and if it cannot, the list works from the phone's position.
  const guess = shown ? null : (position ?? initial.centre);
  const view = useMemo(() => shown ?? (guess && viewAround(guess)), [shown, guess]);

  return {
    initial,
    view,
    move,
    leader,
    zoom: setMove,
    showSpots: useCallback(next => {
      setLeader(last => (last === 'position' ? 'spots' : last));
      setMove(next);
    }, []),
    showPosition(centre) {
      setLeader('position');
      setMove({type: 'view', centre, zoom: Math.max(STREET_ZOOM, view?.zoom ?? 0)});
    },
    onMoved(next) {
      setShown(next);
      if (next.byUser) setLeader('user');
      useMapMemory.setState({camera: {centre: next.centre, zoom: next.zoom}});
    },
  };
}
