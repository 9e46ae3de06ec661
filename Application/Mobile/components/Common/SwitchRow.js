import {Switch} from 'react-native';
import {colors} from '../../constants/theme';
import Row from './Row';

export default function SwitchRow({value, onChange, ...row}) {
  return (
    <Row {...row}>
      <Switch
        accessibilityLabel={row.title}
        value={value}
        onValueChange={onChange}
        trackColor={{false: colors.border, true: colors.accent}}
        thumbColor={colors.text}
        activeThumbColor={colors.text}
      />
    </Row>
  );
}
