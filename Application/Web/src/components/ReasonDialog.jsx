import {isFilledIn, REJECT_REASONS} from '@kerbsight/rules';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import ActionDialog from './ActionDialog.jsx';
import Banner from './Banner.jsx';
import Field from './Field.jsx';

const CHOICES = [...REJECT_REASONS.filter(reason => reason !== 'authorBanned'), 'other'];

/** An action that needs a reason: a standard one or, with `ownWords` always, the moderator's own. */
export default function ReasonDialog({ownWords, action, ...dialog}) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {choice: null, words: ''}});
  const {errors} = form.formState;
  const writing = ownWords || form.watch('choice') === 'other';

  return (
    <ActionDialog
      {...dialog}
      danger
      form={form}
      action={({choice, words}) => action(writing ? words : choice)}>
      {!ownWords && (
        <fieldset>
          <legend>{t('reasons.label')}</legend>
          {CHOICES.map(choice => (
            <label key={choice} className="choice">
              <input type="radio" value={choice} {...form.register('choice', {required: true})} />
              {t(`reasons.${choice}`)}
            </label>
          ))}
        </fieldset>
      )}
      {errors.choice && <Banner>{t('reasons.choose')}</Banner>}
      {writing && (
        <Field
          label={t('reasons.ownWords')}
          rows={3}
          maxLength={500}
          error={errors.words}
          {...form.register('words', {validate: words => isFilledIn(words) || 'required'})}
        />
      )}
    </ActionDialog>
  );
}
