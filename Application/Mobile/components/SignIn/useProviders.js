import {useEffect, useState} from 'react';
import {useServices} from '../../tools/ServicesContext';

/** The ways to sign in on this phone. It looks again on return, in case WeChat was installed. */
export default function useProviders() {
  const {wechat, lifecycle} = useServices();
  const [hasWeChat, setHasWeChat] = useState(false);
  useEffect(() => {
    const look = () => wechat.isInstalled().then(setHasWeChat);
    look();
    return lifecycle.watch(active => active && look());
  }, [wechat, lifecycle]);
  return hasWeChat ? ['apple', 'wechat'] : ['apple'];
}
