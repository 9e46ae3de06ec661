import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/theme';
import StateView from '../Common/StateView';
import MapFailed from './MapFailed';
import MapPage from './MapPage';

/**
 * The street map. `initial` is {centre, zoom}. Each new `move` (a view, fit or zoom message) is made
 * once. A `still` map takes no gestures. A page that the system kills is opened again where it was.
 * `children` lie over the map once it shows; `withoutMap` is offered if it cannot.
 */
export default function SpotMap({
  initial,
  move,
  onMoving,
  onMoved,
  onTap,
  withoutMap,
  children,
  ...content
}) {
  const {i18n} = useTranslation();
  const [{attempt, status}, setPage] = useState({attempt: 0, status: 'loading'});
  const [lastMove, setLastMove] = useState();
  const camera = useRef(initial);
  const setStatus = next => next !== status && setPage({attempt, status: next});
  const reopen = () => setPage({attempt: attempt + 1, status: 'loading'});

  const handlers = {
    asked: setLastMove,
    tap: ({id}) => onTap?.(id),
    moving: () => onMoving?.(),
    moved(view) {
      camera.current = {centre: view.centre, zoom: view.zoom};
      setStatus('shown');
      onMoved?.(view);
    },
    failed() {
      setStatus('failed');
    },
  };

  return (
    <View style={styles.map}>
      {status === 'failed' ? (
        <MapFailed still={content.still} onRetry={reopen}>
          {withoutMap}
        </MapFailed>
      ) : (
        <MapPage
          key={`${attempt} ${i18n.language}`}
          {...content}
          start={() => camera.current}
          move={move === lastMove ? undefined : move}
          onMessage={(type, message) => handlers[type](message)}
          onKilled={status === 'shown' ? reopen : handlers.failed}
        />
      )}
      {status === 'shown' && children}
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.map]}>
          <StateView loading />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {backgroundColor: colors.card, flex: 1},
});
