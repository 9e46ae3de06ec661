import {StyleSheet} from 'react-native';
import Banner from '../Banner';

/** A Banner under the TopBar, which in landscape leaves the picture's sides in view. */
export default function Notice(props) {
  return <Banner {...props} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: {alignSelf: 'center', maxWidth: 500, width: '100%'},
});
