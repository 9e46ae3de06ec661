import {displayPlate} from '@kerbsight/engine/detection/plateGrammar.js';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {plateLook} from '../../constants/plates';
import {colors, radius, space} from '../../constants/theme';
import {detailsFolder} from '../../tools/libraryStore';
import {useServices} from '../../tools/ServicesContext';
import {cropAround} from '../../tools/violations/closeUp';
import AppText from '../Common/AppText';
import FileImage from '../Common/FileImage';
import Touchable from '../Common/Touchable';

const CROP = {width: 104, height: 42};

/** The uri of the chip's crop, which is made once and kept with the recording. */
function useCrop({id, fileUri}, vehicleId, {sec, box}) {
  const {files, media} = useServices();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    const controller = new AbortController();
    const outputUri = `${detailsFolder(id)}/chip-${vehicleId}-${Math.round(1000 * sec)}.jpg`;
    const crop = cropAround(box, {aspect: CROP.width / CROP.height, margin: 1.35});
    const view = {sec, crop, maxSide: 3 * CROP.width, outputUri};
    files
      .size(outputUri)
      .then(size => size || media.still(fileUri, view, {signal: controller.signal}))
      // The chip works without its picture.
      .then(
        () => setUri(outputUri),
        () => {},
      );
    return () => controller.abort();
  }, [files, media, id, fileUri, vehicleId, sec, box]);
  return uri;
}

export default function PlateChip({recording, vehicle, isChosen, onPress}) {
  const {ground, ink} = plateLook(vehicle.plate.colour);
  const cropUri = useCrop(recording, vehicle.id, vehicle.view);
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.ring, isChosen && styles.chosen]}>
      <View style={styles.chip}>
        <FileImage uri={cropUri} style={styles.crop} />
        <AppText
          variant="label"
          color={ink}
          centred
          numberOfLines={1}
          style={[styles.text, {backgroundColor: ground}]}>
          {displayPlate(vehicle.text)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {borderColor: colors.border, borderRadius: radius.md, borderWidth: 2, padding: 2},
  chosen: {backgroundColor: colors.accent, borderColor: colors.accent},
  chip: {borderRadius: radius.sm, minWidth: CROP.width, overflow: 'hidden'},
  crop: {backgroundColor: colors.raised, height: CROP.height},
  text: {fontWeight: '800', paddingHorizontal: space.sm, paddingVertical: space.xs},
});
