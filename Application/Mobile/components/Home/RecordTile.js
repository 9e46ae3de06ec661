import {LinearGradient} from 'expo-linear-gradient';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors, radius, space, surface, tones} from '../../constants/theme';
import AppText from '../Common/AppText';
import Touchable from '../Common/Touchable';

export default function RecordTile({onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable aria-label={t('home.tiles.record.title')} onPress={onPress}>
      <LinearGradient
        colors={[colors.card, tones.accent.ground]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.tile}>
        <Svg viewBox="0 0 220 120" preserveAspectRatio="xMaxYMax meet" style={styles.road}>
          <Path
            d="M20 120 142 0M300 120 178 0"
            stroke={colors.accent}
            strokeOpacity={0.22}
            strokeWidth={2}
          />
          <Path d="M20 120 142 0h36l122 120z" fill={colors.accent} fillOpacity={0.07} />
        </Svg>
        <View style={styles.words}>
          <AppText variant="title">{t('home.tiles.record.title')}</AppText>
          <AppText variant="caption">{t('home.tiles.record.text')}</AppText>
        </View>
        <View style={styles.ring}>
          <View style={styles.dot} />
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surface,
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 120,
    overflow: 'hidden',
    padding: 20,
  },
  road: {bottom: 0, height: '100%', position: 'absolute', right: 0, width: '100%'},
  words: {flex: 1, gap: space.xs},
  ring: {
    borderColor: colors.text,
    borderRadius: radius.pill,
    borderWidth: 4,
    height: 80,
    padding: 5,
    width: 80,
  },
  dot: {backgroundColor: colors.dangerFill, borderRadius: radius.pill, flex: 1},
});
