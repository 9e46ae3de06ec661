import {area, clipTo} from '@kerbsight/engine/geometry.js';
import {vehicleBoxAt} from '@kerbsight/engine/violations/vehicles.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors} from '../../constants/theme';
import {placeBox} from '../Common/Player/FittedPicture';
import {usePlayhead} from '../Common/Player/usePlayback';
import Touchable from '../Common/Touchable';
import {vehicleName} from './vehicleName';

const MIN_WIDTH_DP = 14;

/** Outlines the chosen vehicle. In a paused picture the others are outlined too, to be tapped. */
export default function VehicleOutlines({playback, vehicles, size, scale}) {
  const {t} = useTranslation();
  const sec = usePlayhead(playback);
  return (playback.playing ? [vehicles.chosen].filter(Boolean) : vehicles.all)
    .map(vehicle => ({
      vehicle,
      box: vehicleBoxAt(vehicle, sec),
      isChosen: vehicle === vehicles.chosen,
    }))
    .filter(({box, isChosen}) => box && (isChosen || box.w * scale >= MIN_WIDTH_DP))
    .sort((a, b) => area(b.box) - area(a.box))
    .map(({vehicle, box, isChosen}) => (
      <Touchable
        key={vehicle.id}
        testID={isChosen ? 'chosen-outline' : undefined}
        aria-label={t('clip.vehicle.choose', {name: vehicleName(vehicle.text)})}
        hitSlop={10}
        onPress={() => vehicles.choose(vehicle.id)}
        style={[placeBox(clipTo(box, size), scale), styles.outline, isChosen && styles.chosen]}
      />
    ));
}

const styles = StyleSheet.create({
  // The dark edge keeps it visible on a white van.
  outline: {
    borderColor: colors.text,
    borderRadius: 4,
    borderWidth: 1,
    outlineColor: colors.scrim,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  chosen: {borderColor: colors.accent, borderWidth: 3},
});
