import {REWARD_CHARACTERS, REWARD_PHOTOS} from '@kerbsight/rules';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Badge from '../Common/Badge';
import {CompactText} from '../Common/textSize';

const COUNTS = {
  photos: check => ({have: check.distinctPhotos, need: REWARD_PHOTOS, done: check.enoughPhotos}),
  characters: check => ({
    have: check.validChars,
    need: REWARD_CHARACTERS,
    done: check.enoughCharacters,
  }),
};

/** Progress toward the reward's photos or characters. */
export default function Counter({of, check}) {
  const {t} = useTranslation();
  const {done, ...numbers} = COUNTS[of](check);
  return (
    <CompactText>
      <View>
        <Badge
          label={t(`contribute.counters.${of}`, numbers)}
          {...(done && {tone: 'success', icon: 'check'})}
        />
      </View>
    </CompactText>
  );
}
