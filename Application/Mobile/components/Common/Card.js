import {StyleSheet, View} from 'react-native';
import {space, surface} from '../../constants/theme';

export default function Card({style, ...rest}) {
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {...surface, gap: space.md, padding: space.lg},
});
