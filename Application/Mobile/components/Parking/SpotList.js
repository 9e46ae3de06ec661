import {FlatList, StyleSheet} from 'react-native';
import {colors, space} from '../../constants/theme';
import useAction from '../Common/useAction';
import ListOrder from './ListOrder';
import NoSpots from './NoSpots';
import SpotRow from './SpotRow';

export default function SpotList({parking, onAdd}) {
  const {rows, now, sync} = parking;
  const pull = useAction();
  return (
    <FlatList
      data={rows}
      extraData={now}
      keyExtractor={row => row.spot.id}
      renderItem={({item}) => <SpotRow {...item} now={now} />}
      initialNumToRender={7}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={Boolean(pull.busy)}
      onRefresh={() => pull.run('refresh', sync.refresh)}
      ListHeaderComponent={sync.cached && <ListOrder parking={parking} />}
      ListEmptyComponent={<NoSpots parking={parking} onAdd={onAdd} />}
      style={[StyleSheet.absoluteFill, styles.list]}
      contentContainerStyle={styles.rows}
    />
  );
}

const styles = StyleSheet.create({
  list: {backgroundColor: colors.ground},
  rows: {flexGrow: 1, gap: space.sm, padding: space.lg, paddingTop: 0},
});
