import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import {rewardSteps} from '../../tools/contribute/rewardSteps';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Icon from '../Common/Icon';

export default function RewardChecklist({check}) {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText variant="label" role="heading" aria-level={2}>
        {t('contribute.reward.title')}
      </AppText>
      {rewardSteps(check).map(({text, done}) => (
        <View
          key={text}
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
            {text}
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
