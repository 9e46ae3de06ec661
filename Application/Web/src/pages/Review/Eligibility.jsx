import {REWARD_CHARACTERS, REWARD_PHOTOS} from '@kerbsight/rules';
import {useTranslation} from 'react-i18next';
import {FaCircleCheck, FaCircleXmark} from 'react-icons/fa6';
import {RewardBadge} from '../../components/Badge.jsx';

function Check({met, label, count}) {
  const {t} = useTranslation();
  const Icon = met ? FaCircleCheck : FaCircleXmark;
  return (
    <li className="check">
      <Icon
        className={`toned ${met ? 'success' : 'warning'}`}
        role="img"
        aria-label={t(met ? 'review.met' : 'review.notMet')}
      />
      {label}
      <strong>{count}</strong>
    </li>
  );
}

export default function Eligibility({spot, check}) {
  const {t} = useTranslation();
  const fromGallery = check.galleryPhotoIds.length;
  return (
    <section className="card stack close" aria-label={t('columns.reward')}>
      <div className="row apart">
        <h2>{t('columns.reward')}</h2>
        <RewardBadge spot={spot} />
      </div>
      {spot.status === 'pending' && (
        <ul className="stack close">
          <Check
            met={check.enoughCharacters}
            label={t('review.characters', {needed: REWARD_CHARACTERS})}
            count={check.validChars}
          />
          <Check
            met={check.enoughPhotos}
            label={t('review.distinctPhotos', {needed: REWARD_PHOTOS})}
            count={check.distinctPhotos}
          />
          <Check met={fromGallery === 0} label={t('review.galleryPhotos')} count={fromGallery} />
        </ul>
      )}
    </section>
  );
}
