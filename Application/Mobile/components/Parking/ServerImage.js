import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/theme';
import {apiUrl} from '../../tools/api';
import {useNetwork} from '../../tools/networkStore';
import {useServices} from '../../tools/ServicesContext';
import Icon from '../Common/Icon';

/** A picture at `path` on the server, over its `thumbPath`. An icon shows where neither can be had. */
export default function ServerImage({path, thumbPath, label = '', style, ...image}) {
  const services = useServices();
  const online = useNetwork(network => network.online);
  // A signed address changes, but its picture does not.
  const sourceOf = address =>
    address && {uri: apiUrl(services, address), cacheKey: address.split('?')[0]};
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image" size={20} color={colors.border} />
      <Image
        key={online}
        source={sourceOf(path)}
        placeholder={sourceOf(thumbPath)}
        placeholderContentFit={image.contentFit ?? 'cover'}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        {...image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.raised,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
