import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

const thisMinute = () => Date.now() - (Date.now() % 60_000);

/** The time, to the minute, kept current while the screen is in front. */
export default function useMinute() {
  const [minute, setMinute] = useState(thisMinute);
  useFocusEffect(
    useCallback(() => {
      setMinute(thisMinute());
      const timer = setInterval(() => setMinute(thisMinute()), 5000);
      return () => clearInterval(timer);
    }, []),
  );
  return minute;
}
