import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Badge from '../../components/Badge.jsx';
import {formatDateTime} from '../../tools/format.js';
import {useShortcut} from './useShortcut.js';

export default function Photos({photos, check}) {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState(0);
  const index = chosen % photos.length;
  const photo = photos[index];
  const labelOf = i => t('review.photo', {number: i + 1, total: photos.length});
  useShortcut('right', () => setChosen(index + 1));
  useShortcut('left', () => setChosen(index + photos.length - 1));
  if (!photo) return null;

  return (
    <section className="card stack close" aria-label={t('review.photos')}>
      <a href={photo.url} target="_blank" rel="noreferrer" title={t('review.fullSize')}>
        <img key={photo.id} className="photo" src={photo.url} alt={labelOf(index)} />
      </a>
      <div className="thumbs">
        {photos.map((each, i) => (
          <button key={each.id} aria-pressed={i === index} onClick={() => setChosen(i)}>
            <img src={each.thumbUrl} alt={labelOf(i)} />
            {check.duplicatePhotoIds.includes(each.id) && <Badge name="duplicate" />}
            {!each.capturedInApp && <Badge name="gallery" />}
          </button>
        ))}
      </div>
      <div className="row apart caption">
        {t(photo.capturedInApp ? 'review.claimedInApp' : 'review.fromGallery', {
          date: formatDateTime(photo.capturedAt),
        })}
        {photos.length > 1 && (
          <span className="row" aria-hidden>
            <kbd>←</kbd>
            <kbd>→</kbd>
          </span>
        )}
      </div>
    </section>
  );
}
