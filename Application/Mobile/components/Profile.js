import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import {formatDate} from '../tools/format';
import AppText from './Common/AppText';
import Row from './Common/Row';
import Screen from './Common/Screen';
import Section from './Common/Section';
import Avatar from './Me/Avatar';
import SubmissionsRow from './Me/SubmissionsRow';
import useAccountHolder from './Me/useAccountHolder';
import useMembership from './Vip/useMembership';

export default function Profile({navigation}) {
  const {t} = useTranslation();
  const user = useAccountHolder();
  const {vip, rewardMonths} = useMembership();
  return (
    <Screen kicker={t('account.kicker')} title={t('account.profile.title')}>
      <View style={styles.person}>
        <Avatar user={user} size={88} />
        <AppText variant="heading" centred style={styles.name}>
          {user.displayName || t('account.driver')}
        </AppText>
        <AppText variant="caption">{t(`account.signedInWith.${user.provider}`)}</AppText>
      </View>
      <Section>
        <Row
          icon="calendar"
          title={t('account.profile.since')}
          value={formatDate(user.createdAt)}
        />
        <Row
          icon="gift"
          title={t('account.profile.rewards')}
          value={t('account.profile.rewardMonths', {count: rewardMonths})}
        />
        <Row
          icon="crown"
          title={t('account.profile.membership')}
          value={t(vip ? 'vip.status.member' : 'vip.status.free')}
          onPress={() => navigation.navigate('Vip')}
        />
      </Section>
      <Section>
        <SubmissionsRow />
        <Row
          icon="user-gear"
          title={t('account.manage.title')}
          subtitle={t('account.profile.manageHint')}
          onPress={() => navigation.navigate('ManageAccount')}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: {alignItems: 'center', gap: space.xs, paddingVertical: space.sm},
  name: {alignSelf: 'stretch', marginTop: space.sm},
});
