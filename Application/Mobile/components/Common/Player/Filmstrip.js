import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import FileImage from '../FileImage';
import useStill from './useStill';

const FRAMES = 5;
const FRAME_SIDE = 240;

function Frame({uri, sec}) {
  const view = useMemo(() => ({sec, maxSide: FRAME_SIDE}), [sec]);
  return <FileImage uri={useStill(uri, view)?.uri} draggable={false} style={styles.frame} />;
}

/** A row of frames that fills its parent. `locate(sec)` gives the {uri, sec} that shows a moment. */
export default function Filmstrip({fromSec, toSec, locate}) {
  return (
    <View style={styles.strip}>
      {Array.from({length: FRAMES}, (_, index) => (
        <Frame key={index} {...locate(fromSec + ((index + 0.5) * (toSec - fromSec)) / FRAMES)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flex: 1, flexDirection: 'row', gap: 1},
  frame: {flex: 1},
});
