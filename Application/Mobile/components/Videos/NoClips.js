import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../Common/Button';
import StateView from '../Common/StateView';

const ICONS = {all: 'film', flagged: 'flag', protected: 'lock', search: 'magnifying-glass'};

export default function NoClips({view: {filter, query}, importing}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reason = query ? 'search' : filter;
  const record = {
    title: t('record.title'),
    icon: 'video',
    onPress: () => navigation.navigate('Record'),
  };
  return (
    <StateView
      icon={ICONS[reason]}
      title={t(`videos.empty.${reason}.title`)}
      text={t(`videos.empty.${reason}.text`)}
      action={reason === 'all' && record}>
      {reason === 'all' && (
        <Button
          variant="plain"
          icon="file-import"
          title={t('videos.import.action')}
          disabled={importing.job.running}
          onPress={importing.pick}
        />
      )}
    </StateView>
  );
}
