import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../constants/theme';
import {formatDate} from '../../tools/format';
import AppText from '../Common/AppText';

const RECENT_DAYS = ['videos.today', 'videos.yesterday'];

export default function DayHeading({midnight}) {
  const {t} = useTranslation();
  const recent = RECENT_DAYS[dayjs().startOf('day').diff(midnight, 'day')];
  return (
    <AppText variant="heading" role="heading" aria-level={2} style={styles.day}>
      {recent ? t(recent) : `${formatDate(midnight)} · ${dayjs(midnight).format('ddd')}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  day: {marginTop: space.md},
});
