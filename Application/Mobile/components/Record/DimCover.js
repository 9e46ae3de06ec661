import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors} from '../../constants/theme';
import AppText from '../Common/AppText';
import Touchable from '../Common/Touchable';

export default function DimCover({onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable onPress={onPress} style={[StyleSheet.absoluteFill, styles.cover]}>
      <AppText variant="caption">{t('record.wake')}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: {alignItems: 'center', backgroundColor: colors.black, justifyContent: 'center'},
});
