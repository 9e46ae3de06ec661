import {REWARD_CHARACTERS, REWARD_PHOTOS} from '@kerbsight/rules';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Icon from '../Common/Icon';

export const REWARD_NUMBERS = {characters: REWARD_CHARACTERS, photos: REWARD_PHOTOS};

/** The reward's conditions, as [{name, done}]. */
export const rewardSteps = check =>
  [
    {name: 'photos', done: check.enoughPhotos},
    check.galleryPhotoIds.length > 0 && {name: 'noGallery', done: false},
    {name: 'characters', done: check.enoughCharacters},
    {
      name: 'basics',
      done: !check.missing.includes('location') && !check.missing.includes('freeConditions'),
    },
  ].filter(Boolean);

export default function RewardChecklist({check}) {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText variant="label" role="heading" aria-level={2}>
        {t('contribute.reward.title')}
      </AppText>
      {rewardSteps(check).map(({name, done}) => (
        <View
          key={name}
          accessible
          role="checkbox"
          aria-checked={done}
          aria-readonly
          style={styles.step}>
          <Icon
            name={done ? 'circle-check' : 'circle'}
            solid={done}
            size={15}
            color={done ? colors.success : colors.secondary}
          />
          <AppText variant="caption" color={done ? colors.text : undefined} style={styles.text}>
            {t(`contribute.reward.${name}`, REWARD_NUMBERS)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.sm},
  step: {alignItems: 'center', flexDirection: 'row', gap: space.sm},
  text: {flex: 1},
});
