import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import useSignInGate from '../Common/useSignInGate';

/** Gives the function that signs the user in and opens My submissions. */
export default function useOpenSubmissions() {
  const navigation = useNavigation();
  const gate = useSignInGate();
  return async () => {
    if (await gate({reason: t('contribute.signInToSee'), allowBanned: true})) {
      navigation.navigate('Submissions');
    }
  };
}
