import {REWARD_CHARACTERS, REWARD_PHOTOS} from '@kerbsight/rules';
import {t} from 'i18next';

const NUMBERS = {characters: REWARD_CHARACTERS, photos: REWARD_PHOTOS};

/** The reward's conditions, as [{text, done}]. */
export const rewardSteps = check =>
  [
    {name: 'photos', done: check.enoughPhotos},
    check.galleryPhotoIds.length > 0 && {name: 'noGallery', done: false},
    {name: 'characters', done: check.enoughCharacters},
    {
      name: 'basics',
      done: !check.missing.includes('location') && !check.missing.includes('freeConditions'),
    },
  ]
    .filter(Boolean)
    .map(({name, done}) => ({text: t(`contribute.reward.${name}`, NUMBERS), done}));
