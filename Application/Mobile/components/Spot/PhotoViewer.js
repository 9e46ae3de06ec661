import {photoPath} from '@kerbsight/rules';
import {ReactNativeZoomableView} from '@openspacelabs/react-native-zoomable-view';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import IconButton from '../Common/IconButton';
import FullScreen from '../Parking/FullScreen';
import ServerImage from '../Parking/ServerImage';

/** One photo, whole and zoomable, so that a sign can be read. */
export default function PhotoViewer({ids, index, onChange}) {
  const {t} = useTranslation();
  const title = t('parking.photoOf', {number: index + 1, total: ids.length});
  const step = by => onChange((index + by + ids.length) % ids.length);
  return (
    <FullScreen
      title={title}
      onClose={() => onChange(null)}
      footer={
        ids.length > 1 && (
          <View style={styles.steps}>
            <IconButton
              icon="chevron-left"
              label={t('parking.previousPhoto')}
              onPress={() => step(-1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('parking.nextPhoto')}
              onPress={() => step(1)}
            />
          </View>
        )
      }>
      <ReactNativeZoomableView
        key={index}
        minZoom={1}
        maxZoom={6}
        zoomStep={2}
        visualTouchFeedbackEnabled={false}>
        <ServerImage
          path={photoPath(ids[index])}
          label={title}
          contentFit="contain"
          allowDownscaling={false}
          draggable={false}
          style={styles.photo}
        />
      </ReactNativeZoomableView>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  photo: {backgroundColor: colors.black, height: '100%', width: '100%'},
  steps: {flexDirection: 'row', gap: space.xl, justifyContent: 'center'},
});
