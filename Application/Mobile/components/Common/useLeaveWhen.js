import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Goes back as soon as `done` holds and the screen is in front. */
export default function useLeaveWhen(done) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (done && focused) navigation.goBack();
  }, [done, focused, navigation]);
}
