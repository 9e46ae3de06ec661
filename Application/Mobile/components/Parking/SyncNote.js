import {boxContains, distanceMetres} from '@kerbsight/rules';
import minBy from 'lodash/minBy';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {target} from '../../constants/theme';
import AppText from '../Common/AppText';
import Badge from '../Common/Badge';
import Spinner from '../Common/Spinner';
import Touchable from '../Common/Touchable';
import CachedLabel from './CachedLabel';
import ListOrder from './ListOrder';

/** How far the spots on show can be trusted: cached, still loading, cut short, or all there are. */
export default function SyncNote({parking}) {
  const {all, spots, sync, listed} = parking;
  const {view} = parking.camera;
  const {t} = useTranslation();
  if (sync.cached && all) {
    const nearest = view ? minBy(all, spot => distanceMetres(view.centre, spot)) : all[0];
    return (
      <Touchable accessibilityHint={t('common.retry')} onPress={sync.refresh} style={styles.note}>
        {nearest ? (
          <CachedLabel spot={nearest} />
        ) : (
          <Badge tone="warning" icon="rotate-right" label={t('parking.notLoaded')} />
        )}
      </Touchable>
    );
  }
  if (listed) return <ListOrder parking={parking} />;
  if (!view) return null;
  const count = spots.filter(spot => boxContains(view.box, spot)).length;
  if (sync.loading && count === 0) return <Spinner />;
  return (
    <AppText variant="caption" numeric style={styles.count}>
      {sync.result === false
        ? t('parking.zoomForMore')
        : t(count ? 'parking.inView' : 'parking.noneInView', {count})}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: {flexShrink: 1, justifyContent: 'center', minHeight: target.normal},
  count: {flexShrink: 1},
});
