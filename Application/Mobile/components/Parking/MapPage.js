import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../tools/ServicesContext';

/** Posts a message to the open page whenever its text changes, and again to a reloaded page. */
function useMessage(link, text) {
  useEffect(() => {
    if (text) link?.post(text);
  }, [link, text]);
}

/** The map page in its host, kept in step with these props. `start()` gives the camera to open at. */
export default function MapPage({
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
    // Opening where it is about to go spares the tiles and the sync of the place where it was left.
    const {centre, zoom} = {...start(), ...move};
    post.current(
      JSON.stringify({type: 'open', language: i18n.language, texts, still, centre, zoom}),
    );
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
