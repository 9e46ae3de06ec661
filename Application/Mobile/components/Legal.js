import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../constants/theme';
import AppText from './Common/AppText';
import Card from './Common/Card';
import Screen from './Common/Screen';

export default function Legal({route}) {
  const {t} = useTranslation();
  const {title, summary, sections} = t(`legal.${route.params.document}`, {returnObjects: true});
  return (
    <Screen kicker={t('legal.edition')} title={title}>
      <Card>
        <AppText>{summary}</AppText>
      </Card>
      {sections.map(({heading, paragraphs}, index) => (
        <View key={heading} style={styles.section}>
          <AppText variant="heading" role="heading" aria-level={2}>
            {index + 1}. {heading}
          </AppText>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} selectable color={colors.secondary}>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.sm, marginTop: space.xs},
});
