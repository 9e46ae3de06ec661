import {Image} from 'expo-image';
import useDisplayUri from './useDisplayUri';

/** A picture from the files service. Without a `label` it is decorative. */
export default function FileImage({uri, label = '', ...rest}) {
  const address = useDisplayUri(uri);
  return (
    <Image
      source={address}
      accessibilityLabel={label}
      contentFit="cover"
      cachePolicy="memory"
      {...rest}
    />
  );
}
