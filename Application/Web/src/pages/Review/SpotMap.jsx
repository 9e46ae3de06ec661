import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner.jsx';

const MAP_PAGE = `${import.meta.env.BASE_URL}map/index.html`;
const ZOOM = 16.5;

const pinOf = ({id, lat, lng}, tone) => ({id, lat, lng, tone, label: ''});

/** The app's own map page, over the messages that the phone's WebView would carry. */
export default function SpotMap({spot, nearby}) {
  const {t, i18n} = useTranslation();
  const [failed, setFailed] = useState(false);
  if (failed) return <Banner tone="warning">{t('review.mapFailed')}</Banner>;

  function connect({currentTarget: {contentWindow: page}}) {
    const post = message => page.postMessage(JSON.stringify(message), window.location.origin);

    function show() {
      post({
        type: 'open',
        language: i18n.resolvedLanguage,
        centre: {lat: spot.lat, lng: spot.lng},
        zoom: ZOOM,
        controls: true,
        texts: {map: t('review.map'), noStreets: t('review.noStreets')},
      });
      post({
        type: 'pins',
        pins: [...nearby.map(other => pinOf(other, 'unknown')), pinOf(spot, 'new')],
      });
    }

    const listeners = {ready: show, failed: () => setFailed(true)};
    page.ReactNativeWebView = {postMessage: text => listeners[JSON.parse(text).type]?.()};
    post({type: 'hello'});
  }

  // A map that kept the focus after a drag would swallow the page's shortcuts.
  return (
    <iframe
      className="map"
      title={t('review.map')}
      src={MAP_PAGE}
      onLoad={connect}
      onMouseLeave={event => event.currentTarget.blur()}
    />
  );
}
