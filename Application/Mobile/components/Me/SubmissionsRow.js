import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Row from '../Common/Row';
import useSignInGate from '../Common/useSignInGate';

export default function SubmissionsRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requireAccount = useSignInGate();
  const open = async () => {
    if (await requireAccount({allowBanned: true})) navigation.navigate('Submissions');
  };
  return <Row icon="square-parking" title={t('account.me.submissions')} onPress={open} />;
}
