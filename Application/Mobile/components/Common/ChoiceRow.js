import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import Pills from './Pills';
import Row from './Row';

/** A Section's row whose choice is made with pills. */
export default function ChoiceRow({options, value, onChange, ...row}) {
  return (
    <View style={styles.choice}>
      <Row {...row} />
      <Pills label={row.title} options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {paddingBottom: space.lg},
});
