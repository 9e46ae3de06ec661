import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/theme';
import {toPins} from '../../tools/parking/describeSpot';
import {useMapMemory} from '../../tools/parking/spotCache';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import Icon from '../Common/Icon';
import FullScreen from '../Parking/FullScreen';
import MapButtons from '../Parking/MapButtons';
import MapOverlay from '../Parking/MapOverlay';
import SpotMap from '../Parking/SpotMap';
import useCachedSpots from '../Parking/useCachedSpots';
import useFindMe from '../Parking/useFindMe';
import usePosition from '../Parking/usePosition';

const ZOOM = 17;
// Further out than this, a finger's width is several streets.
const LEAST_ZOOM = 14;
const PIN_SIZE = 40;

const rounded = degrees => Number(degrees.toFixed(6));

/** The map moves under a fixed pin, so that no finger hides the place. */
export default function LocationPicker({place, onPick, onClose}) {
  const {t} = useTranslation();
  const spots = useCachedSpots();
  const position = usePosition();
  const [view, setView] = useState(null);
  const [move, setMove] = useState();
  const pins = useMemo(() => toPins(spots ?? [], Date.now()), [spots]);
  const precise = view?.zoom >= LEAST_ZOOM;
  const goTo = centre => setMove({type: 'view', centre, zoom: ZOOM});
  const pick = ({lat, lng}) => onPick({lat: rounded(lat), lng: rounded(lng)});
  const mine = useFindMe(pick);

  return (
    <FullScreen
      title={t('contribute.location.pick')}
      onClose={onClose}
      footer={
        <>
          <AppText variant="caption" centred>
            {t(view && !precise ? 'contribute.location.zoomIn' : 'contribute.location.hint')}
          </AppText>
          <Button
            title={t('contribute.location.use')}
            disabled={!precise || view.moving}
            onPress={() => pick(view.centre)}
          />
        </>
      }>
      <SpotMap
        initial={{centre: place ?? useMapMemory.getState().camera?.centre, zoom: ZOOM}}
        move={move}
        pins={pins}
        position={position}
        onMoving={() => setView(last => last && {...last, moving: true})}
        onMoved={setView}
        withoutMap={
          <>
            <Button
              variant="secondary"
              icon="location-crosshairs"
              title={t('contribute.location.useMine')}
              busy={mine.busy}
              onPress={mine.find}
            />
            {mine.problem && <Banner {...mine.problem} style={styles.problem} />}
          </>
        }>
        <View style={[StyleSheet.absoluteFill, styles.sight]}>
          {view && <Icon name="location-dot" size={PIN_SIZE} color={colors.warning} />}
        </View>
        <MapOverlay>
          <MapButtons onMove={setMove} onFound={goTo} />
        </MapOverlay>
      </SpotMap>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  problem: {alignSelf: 'stretch'},
  sight: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: PIN_SIZE,
    pointerEvents: 'none',
  },
});
