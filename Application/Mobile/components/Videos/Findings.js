import {t} from 'i18next';
import {ask} from '../../tools/dialogStore';
import {formatBytes} from '../../tools/format';
import {attempt} from '../../tools/library/clipActions';
import {deleteUnplayable, useFindings} from '../../tools/library/reconcile';
import {useServices} from '../../tools/ServicesContext';
import Banner from '../Common/Banner';

async function reviewUnplayable(services, files) {
  const choice = await ask({
    title: t('videos.unplayable.title', {count: files.length}),
    text: t('videos.unplayable.text', {
      size: formatBytes(files.reduce((sum, {size}) => sum + size, 0)),
    }),
    choices: [
      {value: 'share', title: t('common.share'), icon: 'share-nodes'},
      {value: 'delete', title: t('common.delete'), icon: 'trash', variant: 'danger'},
    ],
    cancelTitle: t('videos.unplayable.keep'),
  });
  if (choice === 'delete') await deleteUnplayable(services);
  if (choice === 'share') await services.sharing.share(...files.map(({uri}) => uri));
}

/** What was found when records and files were last compared. */
export default function Findings() {
  const services = useServices();
  const {recovered, missing, unplayable} = useFindings();
  const dismiss = name => ({
    title: t('common.close'),
    onPress: () => useFindings.setState({[name]: 0}),
  });
  return (
    <>
      {recovered > 0 && (
        <Banner
          tone="success"
          text={t('videos.recovered', {count: recovered})}
          action={dismiss('recovered')}
        />
      )}
      {missing > 0 && (
        <Banner
          tone="warning"
          text={t('videos.missing', {count: missing})}
          action={dismiss('missing')}
        />
      )}
      {unplayable.length > 0 && (
        <Banner
          tone="warning"
          text={t('videos.unplayable.title', {count: unplayable.length})}
          action={{
            title: t('videos.unplayable.review'),
            onPress: () => attempt(() => reviewUnplayable(services, unplayable)),
          }}
        />
      )}
    </>
  );
}
