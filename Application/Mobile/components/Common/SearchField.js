import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, radius, space, surface, target, textScale, type} from '../../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({label, value, onChangeText, style, ...input}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnifying-glass" size={14} color={colors.secondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={textScale.compact}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...input}
      />
      {value ? (
        <IconButton
          icon="xmark"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
          style={styles.clear}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...surface,
    alignItems: 'center',
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: space.lg,
  },
  input: {
    color: colors.text,
    flex: 1,
    fontSize: type.body.fontSize,
    minHeight: target.normal,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clear: {borderWidth: 0},
});
