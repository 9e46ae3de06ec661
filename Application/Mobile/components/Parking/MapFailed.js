import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Button from '../Common/Button';
import StateView from '../Common/StateView';

/** Stands in for a map that cannot be drawn. `children` offer a way on without it. */
export default function MapFailed({still, onRetry, children}) {
  const {t} = useTranslation();
  if (still) return <StateView icon="map" tone="warning" />;
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <StateView
        icon="map"
        tone="warning"
        title={t('parking.mapFailed')}
        text={t('parking.mapFailedText')}>
        {children}
        <Button variant="plain" title={t('common.retry')} onPress={onRetry} />
      </StateView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
});
