import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect, useState} from 'react';
import {confirm} from '../../tools/dialogStore';
import {notify} from '../../tools/notify';

/** Gives the function that stops recording and shows Videos. Going back asks first. */
export default function useStopAndLeave({running, stop}) {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);

  async function stopAndLeave() {
    if (await stop()) setIsSaved(true);
    else notify(t('record.nothingSaved'), 'warning');
  }

  usePreventRemove(running, async () => {
    const agreed = await confirm({
      title: t('record.leave.title'),
      text: t('record.leave.text'),
      confirmTitle: t('record.leave.confirm'),
      cancelTitle: t('record.leave.cancel'),
    });
    if (agreed) stopAndLeave();
  });

  // Leaving waits for a render, after which the guard above has let go.
  useEffect(() => {
    if (isSaved) navigation.popTo('Tabs', {screen: 'Videos', params: {recordedAt: Date.now()}});
  }, [isSaved, navigation]);

  return stopAndLeave;
}
