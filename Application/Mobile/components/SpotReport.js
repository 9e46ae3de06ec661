import {zodResolver} from '@hookform/resolvers/zod';
import {reportFormSchema, TEXT_LIMITS} from '@kerbsight/rules';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Field from './Common/Field';
import Pills from './Common/Pills';
import FormText from './Contribute/FormText';
import FeedbackScreen from './Spot/FeedbackScreen';

const REASONS = ['paid', 'missing', 'private', 'offensive'];
const resolver = zodResolver(reportFormSchema);

export default function SpotReport({route}) {
  const {t} = useTranslation();
  const form = useForm({resolver, defaultValues: {text: ''}});
  const text = useWatch({control: form.control, name: 'text'});
  const reasons = REASONS.map(name => t(`parking.report.reasons.${name}`));
  const chosen = reasons.find(reason => text.startsWith(reason)) ?? '';

  // A reason opens the text, and whatever was typed follows it.
  function choose(reason) {
    const rest = text.slice(chosen.length).trimStart();
    form.setValue('text', `${reason}\n${rest}`, {shouldDirty: true, shouldValidate: true});
  }

  return (
    <FeedbackScreen
      title={t('parking.report.title')}
      spot={route.params.spot}
      form={form}
      toReport={values => ({type: 'abuse', ...values})}>
      <Field label={t('parking.report.reason')}>
        <Pills
          label={t('parking.report.reason')}
          options={reasons.map(reason => ({value: reason, label: reason}))}
          value={chosen}
          onChange={choose}
        />
      </Field>
      <FormText
        multiline
        name="text"
        label={t('parking.report.label')}
        placeholder={t('parking.report.placeholder')}
        hint={t('parking.report.hint')}
        maxLength={TEXT_LIMITS.report}
      />
    </FeedbackScreen>
  );
}
