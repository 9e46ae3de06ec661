import {useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../tools/ServicesContext';

/** Holds the engine's page while the engine wants it. */
export default function EngineHost() {
  const {engine, PageHost} = useServices();
  const pageKey = useSyncExternalStore(engine.subscribe, engine.getPageKey);
  if (pageKey === null) return null;
  return (
    <View aria-hidden style={styles.speck}>
      <PageHost
        key={pageKey}
        page="engine"
        onLoad={engine.connect}
        onMessage={engine.receive}
        onKilled={engine.pageKilled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden or zero-size WebView never loads.
  speck: {
    height: 1,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
    width: 1,
  },
});
