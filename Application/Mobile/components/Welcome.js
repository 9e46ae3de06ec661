import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {TALL_PHONE} from '../constants/theme';
import {useSettings} from '../tools/settingsStore';
import AppText from './Common/AppText';
import Button from './Common/Button';
import LegalLinks from './Common/LegalLinks';
import Logo from './Common/Logo';
import Row from './Common/Row';
import Screen from './Common/Screen';
import Section from './Common/Section';

const POINTS = {record: 'video', private: 'shield-halved', reference: 'scale-balanced'};

export default function Welcome() {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  return (
    <Screen
      back={false}
      kicker={t('home.welcome.kicker')}
      title={t('common.appName')}
      footer={
        <>
          <LegalLinks />
          <AppText variant="caption" centred>
            {t('home.welcome.consent')}
          </AppText>
          <Button
            title={t('home.welcome.agree')}
            onPress={() => useSettings.setState({consentedAt: new Date().toISOString()})}
          />
        </>
      }>
      <View style={styles.mark}>
        <Logo size={height < TALL_PHONE ? 88 : 160} />
      </View>
      <Section>
        {Object.entries(POINTS).map(([point, icon]) => (
          <Row
            key={point}
            icon={icon}
            title={t(`home.welcome.${point}Title`)}
            subtitle={t(`home.welcome.${point}Text`)}
          />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: {alignItems: 'center', flexGrow: 1, justifyContent: 'center'},
});
