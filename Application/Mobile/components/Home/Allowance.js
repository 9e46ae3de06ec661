import {FREE_USES_PER_MONTH} from '@kerbsight/rules';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/theme';
import {useIsVip} from '../../tools/entitlementStore';
import {useUsesLeft} from '../../tools/quotaStore';
import Row from '../Common/Row';
import Section from '../Common/Section';

export default function Allowance() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const vip = useIsVip();
  const left = useUsesLeft();
  return (
    <Section>
      <Row
        icon={vip ? 'crown' : undefined}
        title={vip ? t('home.vip') : t('home.usesLeft', {count: left})}
        subtitle={t(vip ? 'home.vipHint' : 'home.usesHint')}
        onPress={() => navigation.navigate('Vip')}>
        {!vip && (
          <View style={styles.pips}>
            {Array.from({length: FREE_USES_PER_MONTH}, (_, index) => (
              <View key={index} style={[styles.pip, index < left && styles.unspent]} />
            ))}
          </View>
        )}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  pips: {flexDirection: 'row', gap: 3},
  pip: {backgroundColor: colors.border, borderRadius: 3, height: 20, width: 6},
  unspent: {backgroundColor: colors.accent},
});
