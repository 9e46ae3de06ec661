import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {plateSchema} from '../../tools/violations/plateEdits';
import Button from '../Common/Button';
import Dialog from '../Common/Dialog';
import TextField from '../Common/TextField';

export default function PlateDialog({text = '', onSave, onClose}) {
  const {t} = useTranslation();
  const form = useForm({resolver: zodResolver(plateSchema), defaultValues: {text}});
  const {field, fieldState} = useController({control: form.control, name: 'text'});
  const save = values =>
    onSave(values.text).then(onClose, () =>
      form.setError('text', {message: 'clip.plate.notSaved'}),
    );
  const submit = form.handleSubmit(save);
  return (
    <Dialog title={t(text ? 'clip.plate.correctTitle' : 'clip.plate.addTitle')} onClose={onClose}>
      <TextField
        label={t('clip.plate.label')}
        hint={t('clip.plate.hint')}
        error={fieldState.error && t(fieldState.error.message)}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        maxLength={20}
        returnKeyType="done"
      />
      <Button title={t('common.save')} busy={form.formState.isSubmitting} onPress={submit} />
      {text !== '' && (
        <Button
          variant="secondary"
          title={t('clip.plate.remove')}
          onPress={() => save({text: ''})}
        />
      )}
      <Button variant="plain" title={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
