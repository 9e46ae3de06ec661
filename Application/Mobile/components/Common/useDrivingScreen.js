import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../../tools/ServicesContext';

/** While this screen is in front, the display stays awake and may turn to landscape. */
export default function useDrivingScreen() {
  const {screen} = useServices();
  useFocusEffect(
    useCallback(() => {
      screen.setDriving(true);
      return () => screen.setDriving(false);
    }, [screen]),
  );
}
