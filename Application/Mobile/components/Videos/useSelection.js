import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

/** The ids of the chosen clips, or null while the list is not choosing. Leaving the tab ends it. */
export default function useSelection() {
  const [ids, setIds] = useState(null);
  useFocusEffect(useCallback(() => () => setIds(null), []));

  /** Chooses all of `some`, or lets them go if they all are chosen. */
  const toggle = useCallback(
    some =>
      setIds(before => {
        const next = new Set(before);
        const change = some.every(id => next.has(id)) ? 'delete' : 'add';
        some.forEach(id => next[change](id));
        return next;
      }),
    [],
  );

  return {ids, toggle, begin: () => setIds(new Set()), end: () => setIds(null)};
}
