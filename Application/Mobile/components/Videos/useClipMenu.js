import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {useCallback} from 'react';
import {ask} from '../../tools/dialogStore';
import {confirmDelete, setProtected, shareClips} from '../../tools/library/clipActions';
import {describeClip} from '../../tools/library/describeClip';
import {useServices} from '../../tools/ServicesContext';

/** Gives the function that opens a row's menu. */
export default function useClipMenu() {
  const services = useServices();
  const navigation = useNavigation();
  return useCallback(
    async (clip, recording) => {
      const protect = {
        title: t(recording.protected ? 'videos.unprotect' : 'videos.protect'),
        icon: recording.protected ? 'lock-open' : 'lock',
        value: () => setProtected([clip], !recording.protected),
      };
      const act = await ask({
        title: describeClip(clip, recording).name,
        choices: [
          ...(clip.isViolation ? [] : [protect]),
          {
            title: t('videos.blur'),
            icon: 'eye-slash',
            value: () => navigation.navigate('Blur', {find: ['plates', 'faces'], clipId: clip.id}),
          },
          {
            title: t('videos.shareOriginal'),
            icon: 'share-nodes',
            value: () => shareClips(services, [clip]),
          },
          {title: t('common.delete'), icon: 'trash', value: () => confirmDelete(services, [clip])},
        ],
      });
      act?.();
    },
    [services, navigation],
  );
}
