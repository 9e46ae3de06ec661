import partition from 'lodash/partition';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import Button from '../Common/Button';
import IconButton from '../Common/IconButton';
import useSubmissionActions from './useSubmissionActions';

export default function SubmissionActions({submission, onStale}) {
  const [[remove], others] = partition(useSubmissionActions(submission, onStale), {name: 'delete'});
  if (others.length === 0) return null;
  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.others]}>
        {others.map(({name, ...action}) => (
          <Button key={name} variant="secondary" style={styles.action} {...action} />
        ))}
      </View>
      {remove && (
        <IconButton
          icon="trash"
          color={colors.danger}
          label={remove.title}
          busy={remove.busy}
          onPress={remove.onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: space.sm},
  others: {flex: 1, flexWrap: 'wrap'},
  action: {flexGrow: 1, maxWidth: '100%'},
});
