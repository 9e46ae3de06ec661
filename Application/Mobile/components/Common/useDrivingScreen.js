import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../../tools/ServicesContext';
import useScanPause from './useScanPause';

/** While this screen is in front, the display stays awake and may turn, and no scan runs behind it. */
export default function useDrivingScreen() {
  const {screen} = useServices();
  useScanPause();
  useFocusEffect(
    useCallback(() => {
      screen.setDriving(true);
      return () => screen.setDriving(false);
    }, [screen]),
  );
}
