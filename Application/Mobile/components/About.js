import Constants from 'expo-constants';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CREDITS} from '../constants/credits';
import {space} from '../constants/theme';
import AppText from './Common/AppText';
import Banner from './Common/Banner';
import LegalLinks from './Common/LegalLinks';
import Logo from './Common/Logo';
import Row from './Common/Row';
import Screen from './Common/Screen';
import Section from './Common/Section';

export default function About() {
  const {t} = useTranslation();
  return (
    <Screen kicker={t('common.appName')} title={t('settings.about.title')}>
      <View style={styles.mark}>
        <Logo size={72} />
        <AppText variant="caption">
          {t('settings.about.version', {version: Constants.expoConfig.version})}
        </AppText>
      </View>
      <Banner
        icon="scale-balanced"
        title={t('home.welcome.referenceTitle')}
        text={t('home.welcome.referenceText')}
      />
      <LegalLinks />
      {Object.entries(CREDITS).map(([group, credits]) => (
        <Section key={group} title={t(`settings.about.${group}`)}>
          {credits.map(({use, name, licence}) => (
            <Row
              key={name}
              title={name}
              subtitle={t(`settings.about.uses.${use}`)}
              value={licence}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: {alignItems: 'center', gap: space.sm},
});
