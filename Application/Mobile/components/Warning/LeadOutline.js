import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius} from '../../constants/theme';
import PictureLayer from '../Common/Live/PictureLayer';
import {placeBox} from '../Common/Player/FittedPicture';
import approachOf from './approachOf';

/** Outlines the lead that useWarning has `seen`, in the colour of its approach. */
export default function LeadOutline({seen}) {
  const {t} = useTranslation();
  return (
    <PictureLayer size={seen?.size}>
      {scale => (
        <View
          accessible
          role="img"
          aria-label={t('warning.lead')}
          style={[
            styles.outline,
            placeBox(seen.box, scale),
            {borderColor: approachOf(seen.growth).color},
          ]}
        />
      )}
    </PictureLayer>
  );
}

const styles = StyleSheet.create({
  outline: {borderRadius: radius.sm, borderWidth: 3},
});
