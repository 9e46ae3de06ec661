import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space, target} from '../../constants/theme';
import {confirmDelete, confirmShare, setProtected} from '../../tools/library/clipActions';
import {useServices} from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';

function Action({icon, label, color = colors.text, ...rest}) {
  return (
    <Touchable aria-label={label} style={styles.action} {...rest}>
      <Icon name={icon} color={color} />
      <AppText variant="caption" color={color} centred>
        {label}
      </AppText>
    </Touchable>
  );
}

/** What can be done to the `chosen` entries of the list at once. */
export default function SelectionBar({chosen, isAll, onToggleAll, onDone}) {
  const {t} = useTranslation();
  const services = useServices();
  const clips = chosen.map(({clip}) => clip);
  const disabled = chosen.length === 0;
  const areProtected = !disabled && chosen.every(({recording}) => recording.protected);
  const andFinish = action => async () => (await action()) && onDone();
  return (
    <View style={styles.bar}>
      <Action
        icon="check-double"
        label={t(isAll ? 'videos.selectNone' : 'videos.selectAll')}
        onPress={onToggleAll}
      />
      <Action
        icon={areProtected ? 'lock-open' : 'lock'}
        label={t(areProtected ? 'videos.unprotect' : 'videos.protect')}
        disabled={disabled}
        onPress={andFinish(() => setProtected(clips, !areProtected))}
      />
      <Action
        icon="share-nodes"
        label={t('common.share')}
        disabled={disabled}
        onPress={andFinish(() => confirmShare(services, clips))}
      />
      <Action
        icon="trash"
        label={t('common.delete')}
        color={colors.danger}
        disabled={disabled}
        onPress={andFinish(() => confirmDelete(services, clips))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', marginVertical: -space.xs},
  action: {
    alignItems: 'center',
    flex: 1,
    gap: space.xs,
    minHeight: target.normal,
    paddingTop: 2,
  },
});
