import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {Platform} from 'react-native';
import Button from '../components/Common/Button';

/** The system's picker for a time of day, given and returned as "HH:MM". */
export function TimeInput({label, value, onChange}) {
  const picker = {
    mode: 'time',
    // A fixed day, because today may lack an hour to daylight saving.
    value: dayjs(`2001-01-15 ${value}`).toDate(),
    onValueChange: (_event, date) => onChange(dayjs(date).format('HH:mm')),
  };
  return Platform.OS === 'ios' ? (
    <DateTimePicker {...picker} accessibilityLabel={label} display="compact" themeVariant="dark" />
  ) : (
    <Button
      variant="secondary"
      title={value}
      aria-label={`${label} ${value}`}
      onPress={() => DateTimePickerAndroid.open({...picker, is24Hour: true})}
    />
  );
}
