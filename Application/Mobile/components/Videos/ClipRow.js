import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space, surface, target} from '../../constants/theme';
import {describeClip} from '../../tools/library/describeClip';
import ClipSummary from '../Common/ClipSummary';
import Icon from '../Common/Icon';
import IconButton from '../Common/IconButton';
import Touchable from '../Common/Touchable';

/** `selected` is undefined unless the list is choosing several. */
function ClipRow({clip, recording, match, selected, onOpen, onMenu, onToggle}) {
  const {t} = useTranslation();
  const selecting = selected !== undefined;
  const toggle = () => onToggle([clip.id]);
  return (
    <View style={[styles.row, selected && styles.selected]}>
      <Touchable
        role={selecting ? 'checkbox' : 'link'}
        aria-checked={selected}
        onPress={selecting ? toggle : () => onOpen(clip)}
        onLongPress={toggle}
        style={styles.body}>
        <ClipSummary clip={clip} recording={recording} plate={match} />
        {selecting && (
          <Icon
            name={selected ? 'circle-check' : 'circle'}
            solid={selected}
            size={20}
            color={selected ? colors.accent : colors.secondary}
            style={styles.tick}
          />
        )}
      </Touchable>
      {!selecting && (
        <IconButton
          icon="ellipsis-vertical"
          color={colors.secondary}
          label={t('videos.actions', {name: describeClip(clip, recording).name})}
          onPress={() => onMenu(clip, recording)}
          style={styles.menu}
        />
      )}
    </View>
  );
}

export default memo(ClipRow);

const styles = StyleSheet.create({
  row: {...surface, alignItems: 'center', flexDirection: 'row', marginBottom: space.sm},
  selected: {borderColor: colors.accent},
  body: {alignItems: 'center', flex: 1, flexDirection: 'row', padding: space.sm, paddingRight: 0},
  tick: {textAlign: 'center', width: target.normal},
  menu: {borderWidth: 0},
});
