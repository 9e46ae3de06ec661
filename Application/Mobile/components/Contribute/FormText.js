import {MIN_CHARACTERS, TEXT_LIMITS} from '@kerbsight/rules';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import TextField from '../Common/TextField';

/** A text field of the surrounding form. A spot's own fields bring their label, example and limit. */
export default function FormText({name, label, placeholder, ...rest}) {
  const {t} = useTranslation();
  const {
    field,
    fieldState: {error},
  } = useController({name});
  return (
    <TextField
      ref={field.ref}
      label={label ?? t(`contribute.fields.${name}`)}
      placeholder={placeholder ?? t(`contribute.examples.${name}`)}
      maxLength={TEXT_LIMITS[name]}
      value={field.value}
      error={error && t(`contribute.errors.${error.message}`, {min: MIN_CHARACTERS})}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...rest}
    />
  );
}
