import {useEffect, useEffectEvent, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {formatPosition} from '../../tools/parking/describeSpot';
import {useServices} from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import Badge from '../Common/Badge';
import Button from '../Common/Button';
import Field from '../Common/Field';
import {CompactText} from '../Common/textSize';
import PlaceMap from '../Parking/PlaceMap';
import LocationPicker from './LocationPicker';

// A vaguer fix may lie in another street, so the user is left to place the pin.
const GOOD_FIX_METRES = 65;

/** The form's lat and lng. They start at the phone's position. */
export default function LocationField() {
  const {t} = useTranslation();
  const {location, permissions} = useServices();
  const {field: lat, fieldState} = useController({name: 'lat'});
  const {field: lng} = useController({name: 'lng'});
  const [picking, setPicking] = useState(false);
  const place = lat.value === null || lng.value === null ? null : {lat: lat.value, lng: lng.value};

  function pick(position) {
    lat.onChange(position.lat);
    lng.onChange(position.lng);
    setPicking(false);
  }

  const offer = useEffectEvent(
    fix => !place && !picking && fix.accuracyM <= GOOD_FIX_METRES && pick(fix),
  );
  const unset = place === null;
  useEffect(() => {
    if (!unset) return;
    permissions.isGranted('location').then(
      allowed =>
        allowed &&
        location.current().then(
          fix => offer(fix),
          () => {},
        ),
    );
  }, [unset, location, permissions]);

  return (
    <Field
      label={t('contribute.fields.location')}
      aside={
        place && (
          <CompactText>
            <AppText variant="caption" numeric>
              {formatPosition(place)}
            </AppText>
          </CompactText>
        )
      }
      error={fieldState.error && t('contribute.missing.location')}>
      {place ? (
        <View>
          <PlaceMap
            {...place}
            tone="new"
            label={t('contribute.location.adjust')}
            onPress={() => setPicking(true)}
          />
          <CompactText>
            <Badge
              tone="accent"
              icon="up-down-left-right"
              label={t('contribute.location.adjust')}
              style={styles.adjust}
            />
          </CompactText>
        </View>
      ) : (
        <Button
          variant="secondary"
          icon="location-dot"
          title={t('contribute.location.pick')}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && <LocationPicker place={place} onPick={pick} onClose={() => setPicking(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  adjust: {pointerEvents: 'none', position: 'absolute', right: space.sm, top: space.sm},
});
