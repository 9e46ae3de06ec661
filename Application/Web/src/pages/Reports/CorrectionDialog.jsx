import {zodResolver} from '@hookform/resolvers/zod';
import {SPOT_FIELDS, spotFormSchema} from '@kerbsight/rules';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import ActionDialog from '../../components/ActionDialog.jsx';
import Field from '../../components/Field.jsx';
import {formatField} from '../../tools/format.js';
import HoursEditor from './HoursEditor.jsx';

const AS_NUMBER = {setValueAs: text => ((text ?? '') === '' ? null : Number(text))};

const changesTo = (spot, values) =>
  Object.fromEntries(
    SPOT_FIELDS.filter(
      name => formatField(name, values[name]) !== formatField(name, spot[name]),
    ).map(name => [name, values[name]]),
  );

/** The spot's fields with the driver's suggestions filled in, for the moderator to check. */
export default function CorrectionDialog({spot, report, action, ...dialog}) {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(spotFormSchema),
    defaultValues: {...spot, ...report.changes},
  });
  const {errors} = form.formState;
  const {field: hours} = useController({control: form.control, name: 'hours'});
  const field = (name, options) => ({
    label: t(`fields.${name}`),
    error: errors[name],
    ...form.register(name, options),
  });

  return (
    <ActionDialog {...dialog} form={form} action={values => action(changesTo(spot, values))}>
      <blockquote className="written">{report.text}</blockquote>
      <Field {...field('addressText')} />
      <Field {...field('description')} rows={2} />
      <Field {...field('freeConditions')} rows={2} />
      <div className="row">
        <Field {...field('lat', AS_NUMBER)} />
        <Field {...field('lng', AS_NUMBER)} />
        <Field
          {...field('maxStayMinutes', AS_NUMBER)}
          label={t('correct.maxStay')}
          inputMode="numeric"
        />
      </div>
      <HoursEditor hours={hours.value} errors={errors.hours} onChange={hours.onChange} />
    </ActionDialog>
  );
}
