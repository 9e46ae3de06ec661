import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../Common/AppText';

/** How many spots the list has, and from where their distances are measured. */
export default function ListOrder({parking: {rows, fromMe}}) {
  const {t} = useTranslation();
  return (
    <AppText variant="caption" aria-live="polite" style={styles.text}>
      {rows.length > 0 &&
        t(fromMe ? 'parking.nearestToMe' : 'parking.nearestToCentre', {count: rows.length})}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
});
