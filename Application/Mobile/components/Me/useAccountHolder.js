import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSession} from '../../tools/sessionStore';

/** The user whom a profile screen shows. When their session ends, the app returns to its tabs. */
export default function useAccountHolder() {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const user = useSession(session => session.user);
  // The screen still needs someone to draw while it slides away.
  const [openedFor] = useState(user);
  useEffect(() => {
    if (!user && focused) navigation.popToTop();
  }, [user, focused, navigation]);
  return user ?? openedFor;
}
