import {useEffect, useState} from 'react';
import {useServices} from '../../tools/ServicesContext';

/** The address at which a local file can be shown: undefined while it loads, null if it is gone. */
export default function useDisplayUri(uri) {
  const {files} = useServices();
  const [address, setAddress] = useState();
  useEffect(() => {
    let current = true;
    if (uri) files.displayUri(uri).then(found => current && setAddress(found));
    return () => {
      current = false;
    };
  }, [files, uri]);
  return uri ? address : null;
}
