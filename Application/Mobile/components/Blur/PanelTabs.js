import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space, target, tones} from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';

const ICONS = {boxes: 'vector-square', look: 'sliders', trim: 'scissors'};

export default function PanelTabs({names, value, onChange}) {
  const {t} = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {names.map(name => {
        const color = name === value ? tones.accent.color : colors.secondary;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === value}
            onPress={() => onChange(name)}
            style={styles.tab}>
            <Icon name={ICONS[name]} size={15} color={color} />
            <AppText variant="label" color={color}>
              {t(`blur.panel.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {borderTopColor: colors.border, borderTopWidth: 1, flexDirection: 'row'},
  tab: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    minHeight: target.normal + 8,
  },
});
