import {Paths} from 'expo-file-system';
import {useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {colors} from '../constants/theme';

// plugins/withPages.js puts the built pages here.
const pagesFolder = () =>
  Platform.OS === 'android' ? 'file:///android_asset/pages' : Paths.join(Paths.bundle, 'pages');

/**
 * Shows the bundled `page`, engine or map, and fills its parent. `onLoad` gets the function that
 * posts a string to the page; `onMessage` gets the page's strings.
 */
export function PageHost({page, label, onLoad, onMessage, onKilled}) {
  const view = useRef(null);
  const post = text => view.current?.postMessage(text);
  return (
    <WebView
      ref={view}
      accessibilityLabel={label}
      source={{uri: `${pagesFolder()}/${page}/index.html`}}
      originWhitelist={['file://*', 'blob:*']}
      allowFileAccess
      allowFileAccessFromFileURLs={page === 'engine' && Platform.OS === 'android'}
      allowingReadAccessToURL={pagesFolder()}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      onLoad={() => {
        onLoad(post);
        post(JSON.stringify({type: 'hello'}));
      }}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={() => onKilled()}
      onContentProcessDidTerminate={() => onKilled()}
      onRenderProcessGone={() => onKilled()}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: {backgroundColor: colors.ground},
});
