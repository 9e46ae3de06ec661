import {StyleSheet, View} from 'react-native';
import {radius, space} from '../../constants/theme';
import AppText from '../Common/AppText';
import {useLargeText} from '../Common/textSize';

/**
 * A spot's `photo` beside its title, caption and the badges in `children`. With large text the last
 * two go beneath, where they have the card's whole width.
 */
export default function SpotSummary({photo, title, caption, children}) {
  const stacked = useLargeText();
  const details = (
    <>
      <AppText variant="caption" numeric numberOfLines={stacked ? 2 : 1}>
        {caption}
      </AppText>
      {children}
    </>
  );
  return (
    <View style={styles.summary}>
      <View style={styles.head}>
        <View style={styles.photo}>{photo}</View>
        <View style={styles.words}>
          <AppText variant="label" numberOfLines={stacked ? 3 : 2}>
            {title}
          </AppText>
          {!stacked && details}
        </View>
      </View>
      {stacked && details}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: space.sm},
  head: {alignItems: 'center', flexDirection: 'row', gap: space.md},
  photo: {borderRadius: radius.md, height: 72, overflow: 'hidden', width: 72},
  words: {flex: 1, gap: space.xs},
});
