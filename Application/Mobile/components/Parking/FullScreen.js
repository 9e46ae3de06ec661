import {useTranslation} from 'react-i18next';
import {Modal} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import IconButton from '../Common/IconButton';
import Screen from '../Common/Screen';

/** A Screen that covers the one it belongs to, until it is closed. */
export default function FullScreen({onClose, ...screen}) {
  const {t} = useTranslation();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={screen.title}
      onRequestClose={onClose}>
      <SafeAreaProvider>
        <Screen
          back={false}
          scroll={false}
          actions={<IconButton icon="xmark" label={t('common.close')} onPress={onClose} />}
          {...screen}
        />
      </SafeAreaProvider>
    </Modal>
  );
}
