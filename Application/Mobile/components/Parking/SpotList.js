import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {colors, space} from '../../constants/theme';
import {describeApiError} from '../../tools/api';
import {byDistance} from '../../tools/parking/findSpots';
import StateView from '../Common/StateView';
import useAction from '../Common/useAction';
import ListOrder from './ListOrder';
import SpotRow from './SpotRow';

function NoSpots({parking: {all, sync, query, search, setOnlyFree}, onAdd}) {
  const {t} = useTranslation();
  if (all?.length) {
    const showAll = () => {
      search('');
      setOnlyFree(false);
    };
    return (
      <StateView
        icon="magnifying-glass"
        title={t('parking.noMatch')}
        text={t(query ? 'parking.noMatchText' : 'parking.noneFreeText')}
        action={{variant: 'secondary', title: t('parking.showAll'), onPress: showAll}}
      />
    );
  }
  if (!all || sync.loading) return <StateView loading />;
  return sync.error ? (
    <StateView
      icon="wifi"
      tone="warning"
      title={t('parking.nothingCached')}
      text={describeApiError(sync.error)}
      action={{title: t('common.retry'), onPress: sync.refresh}}
    />
  ) : (
    <StateView
      icon="square-parking"
      title={t('parking.empty')}
      text={t('parking.emptyText')}
      action={{icon: 'plus', title: t('parking.addFirst'), onPress: onAdd}}
    />
  );
}

export default function SpotList({parking, onAdd}) {
  const {spots, origin, now, sync} = parking;
  const pull = useAction();
  const rows = useMemo(
    () => (origin ? byDistance(spots, origin) : spots.map(spot => ({spot}))),
    [spots, origin],
  );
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
