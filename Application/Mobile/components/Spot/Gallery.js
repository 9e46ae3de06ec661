import {photoPath} from '@kerbsight/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {radius, space} from '../../constants/theme';
import Touchable from '../Common/Touchable';
import ServerImage from '../Parking/ServerImage';
import PhotoViewer from './PhotoViewer';

// The next photo shows by this much, which says that there are more.
const PEEK = 28;

export default function Gallery({ids}) {
  const {t} = useTranslation();
  const [opened, open] = useState(null);
  const width = useWindowDimensions().width - 2 * space.lg - (ids.length > 1 ? PEEK : 0);
  return (
    <>
      <FlatList
        horizontal
        data={ids}
        keyExtractor={id => id}
        initialNumToRender={2}
        windowSize={3}
        decelerationRate="fast"
        snapToInterval={width + space.sm}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.photos}
        renderItem={({item, index}) => (
          <Touchable
            aria-label={t('parking.photoOf', {number: index + 1, total: ids.length})}
            onPress={() => open(index)}>
            <ServerImage
              path={photoPath(item)}
              thumbPath={photoPath(item, {thumb: true})}
              style={[styles.photo, {width}]}
            />
          </Touchable>
        )}
      />
      {opened !== null && <PhotoViewer ids={ids} index={opened} onChange={open} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -space.lg},
  photos: {gap: space.sm, paddingHorizontal: space.lg},
  photo: {aspectRatio: 16 / 9, borderRadius: radius.lg},
});
