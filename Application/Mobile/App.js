import {StatusBar} from 'expo-status-bar';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import Main from './components/Main';
import DialogHost from './components/Main/DialogHost';
import EngineHost from './components/Main/EngineHost';
import Notices from './components/Main/Notices';
import Startup from './components/Main/Startup';
import {colors} from './constants/theme';
import {ServicesContext} from './tools/ServicesContext';

export default function App({services}) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <Startup>
            <Main />
          </Startup>
          <EngineHost />
          <DialogHost />
          <Notices />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: {backgroundColor: colors.ground, flex: 1},
});
