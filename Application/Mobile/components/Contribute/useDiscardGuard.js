import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {t} from 'i18next';
import {confirm} from '../../tools/dialogStore';

/** Asks `title` before a screen with `unsaved` work is left. While it is `held`, it stays. */
export default function useDiscardGuard({unsaved, held, title}) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({data}) => {
    const question = {
      title,
      confirmTitle: t('parking.feedback.discard'),
      cancelTitle: t('contribute.keepEditing'),
      danger: true,
    };
    if (!held && (await confirm(question))) navigation.dispatch(data.action);
  });
}
