import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {space} from '../../constants/theme';
import {groupByDayAndTrip} from '../../tools/library/listing';
import ClipRow from './ClipRow';
import DayHeading from './DayHeading';
import TripHeading from './TripHeading';
import useClipMenu from './useClipMenu';

/** The list goes back to the top when its head `hasNews`. */
export default function ClipList({found, selection: {ids, toggle}, hasNews, head, empty}) {
  const navigation = useNavigation();
  const list = useRef(null);
  const rows = useMemo(() => groupByDayAndTrip(found), [found]);
  const open = useCallback(
    clip => navigation.navigate('ClipDetail', {clipId: clip.id}),
    [navigation],
  );
  const openMenu = useClipMenu();
  useScrollToTop(list);
  useEffect(() => {
    if (hasNews) list.current.scrollToOffset({offset: 0, animated: false});
  }, [hasNews]);

  function renderRow({item}) {
    if (item.type === 'day') return <DayHeading midnight={item.midnight} />;
    if (item.type === 'trip') return <TripHeading trip={item} onToggle={ids && toggle} />;
    return (
      <ClipRow
        clip={item.clip}
        recording={item.recording}
        match={item.match}
        selected={ids?.has(item.key)}
        onOpen={open}
        onMenu={openMenu}
        onToggle={toggle}
      />
    );
  }

  return (
    <FlatList
      ref={list}
      data={rows}
      renderItem={renderRow}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={head}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: space.sm, paddingHorizontal: space.lg},
});
