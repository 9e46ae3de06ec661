import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import {CompactText} from './textSize';

/** A small kicker over a heavy title, between the back button and the screen's `actions`. */
export default function ScreenHeader({kicker, title, back = true, actions}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <CompactText>
      <View style={styles.header}>
        {back && (
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.words}>
          {kicker && (
            <AppText variant="kicker" numberOfLines={1}>
              {kicker}
            </AppText>
          )}
          <AppText variant="title" role="heading" aria-level={1} numberOfLines={2}>
            {title}
          </AppText>
        </View>
        {actions}
      </View>
    </CompactText>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: {flex: 1},
});
