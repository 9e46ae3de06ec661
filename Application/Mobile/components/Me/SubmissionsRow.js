import {useTranslation} from 'react-i18next';
import Row from '../Common/Row';
import useOpenSubmissions from '../Submissions/useOpenSubmissions';

export default function SubmissionsRow() {
  const {t} = useTranslation();
  const open = useOpenSubmissions();
  return <Row icon="square-parking" title={t('contribute.submissions')} onPress={open} />;
}
