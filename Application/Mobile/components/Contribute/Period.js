import xor from 'lodash/xor';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import {dayName, formatDays, formatPeriod, WEEK} from '../../tools/parking/describeHours';
import {useServices} from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import IconButton from '../Common/IconButton';
import {CompactText} from '../Common/textSize';
import Toggle from '../Parking/Toggle';

/** The days and times of one free period. */
export default function Period({period, error, onChange, onRemove}) {
  const {t} = useTranslation();
  const {TimeInput} = useServices();
  const {days, from, to} = period;
  const problem =
    (days.length === 0 && t('contribute.hours.noDay')) ||
    (error?.to && t('contribute.hours.sameTimes'));
  return (
    <View style={styles.period}>
      <CompactText>
        <View style={styles.days}>
          {WEEK.map(day => (
            <Toggle
              key={day}
              text={dayName(day, 'dd')}
              aria-label={dayName(day, 'dddd')}
              value={days.includes(day)}
              onChange={() => onChange({days: xor(days, [day]).sort()})}
              style={styles.day}
            />
          ))}
        </View>
        <View style={styles.times}>
          <TimeInput
            label={t('contribute.hours.from')}
            value={from}
            onChange={time => onChange({from: time})}
          />
          <AppText aria-hidden>–</AppText>
          {/* A picker has no 24:00, so an end at midnight stands for it. */}
          <TimeInput
            label={t('contribute.hours.to')}
            value={to.replace('24:00', '00:00')}
            onChange={time => onChange({to: time.replace('00:00', '24:00')})}
          />
          {onRemove && (
            <IconButton
              icon="trash"
              label={t('contribute.hours.remove')}
              onPress={onRemove}
              style={styles.remove}
            />
          )}
        </View>
      </CompactText>
      <AppText
        variant="caption"
        role={problem ? 'alert' : undefined}
        color={problem ? colors.danger : undefined}>
        {problem || `${formatDays(days)} · ${formatPeriod(period)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  period: {borderTopColor: colors.border, borderTopWidth: 1, gap: space.sm, paddingTop: space.sm},
  days: {flexDirection: 'row', gap: 3},
  day: {flex: 1},
  times: {alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  remove: {marginLeft: 'auto'},
});
