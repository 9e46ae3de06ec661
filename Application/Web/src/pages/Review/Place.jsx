import {NEARBY_METRES} from '@kerbsight/rules';
import {useTranslation} from 'react-i18next';
import Badge from '../../components/Badge.jsx';
import {SpotLink} from '../../components/Links.jsx';
import SpotMap from './SpotMap.jsx';

export default function Place({spot, nearby}) {
  const {t} = useTranslation();
  const position = `${spot.lat.toFixed(5)}, ${spot.lng.toFixed(5)}`;
  return (
    <section className="card stack close" aria-label={t('review.place')}>
      <div className="row apart">
        <h2>{t('review.place')}</h2>
        <p className="caption">{position}</p>
      </div>
      <SpotMap key={position} spot={spot} nearby={nearby} />
      <p className="caption">{t(nearby.length ? 'review.nearby' : 'review.noneNearby')}</p>
      {nearby.map(other => (
        <div key={other.id} className="check">
          <div className="row">
            <SpotLink id={other.id} address={other.addressText} status={other.status} />
            {other.status === 'pending' && <Badge name="pending" />}
            {other.metres <= NEARBY_METRES && <Badge name="veryClose" />}
          </div>
          <span className="caption">{t('review.metres', {metres: other.metres})}</span>
        </div>
      ))}
    </section>
  );
}
