import {Image} from 'expo-image';

export default function Logo({size}) {
  return (
    <Image
      source={require('../../assets/icon.png')}
      accessibilityLabel=""
      style={{borderRadius: size * 0.225, height: size, width: size}}
    />
  );
}
