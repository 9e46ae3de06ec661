import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/theme';
import {useServices} from '../../tools/ServicesContext';
import StateView from '../Common/StateView';

/** Posts a message to the open page whenever its text changes, and again to a reloaded page. */
function useMessage(link, text) {
  useEffect(() => {
    if (text) link?.post(text);
  }, [link, text]);
}

function MapPage({
  start,
  still,
  pins,
  selectedId = null,
  position = null,
  move,
  onMessage,
  onKilled,
}) {
  const {t, i18n} = useTranslation();
  const {PageHost} = useServices();
  const post = useRef(null);
  const [link, setLink] = useState(null);

  function receive(text) {
    const {type, ...message} = JSON.parse(text);
    if (type !== 'ready') return onMessage(type, message);
    const texts = {map: t('parking.map'), noStreets: t('parking.noStreets')};
    post.current(JSON.stringify({type: 'open', language: i18n.language, texts, still, ...start()}));
    return setLink({post: post.current});
  }

  useMessage(
    link,
    useMemo(() => pins && JSON.stringify({type: 'pins', pins}), [pins]),
  );
  useMessage(link, JSON.stringify({type: 'select', id: selectedId}));
  useMessage(link, JSON.stringify({type: 'position', position}));
  const noteMoved = useEffectEvent(() => onMessage('asked', move));
  useEffect(() => {
    if (!link || !move) return;
    link.post(JSON.stringify(move));
    noteMoved();
  }, [link, move]);

  return (
    <PageHost
      page="map"
      label={t('parking.map')}
      onLoad={send => (post.current = send)}
      onMessage={receive}
      onKilled={onKilled}
    />
  );
}

/**
 * The street map. `initial` is {centre, zoom}. Each new `move` (a view, fit or zoom message) is made
 * once. A `still` map takes no gestures. A page that the system kills is opened again where it was.
 */
export default function SpotMap({initial, move, onMoving, onMoved, onTap, style, ...content}) {
  const {t, i18n} = useTranslation();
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
    <View style={[styles.map, style]}>
      {status === 'failed' ? (
        <StateView
          icon="map"
          tone="warning"
          {...(!content.still && {
            title: t('parking.mapFailed'),
            text: t('parking.mapFailedText'),
            action: {variant: 'secondary', title: t('common.retry'), onPress: reopen},
          })}
        />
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
