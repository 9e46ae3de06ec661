import {zodResolver} from '@hookform/resolvers/zod';
import {reportFormSchema, SPOT_FIELDS, spotFormSchema, TEXT_LIMITS} from '@kerbsight/rules';
import pick from 'lodash/pick';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {changesTo} from '../tools/parking/reports';
import AppText from './Common/AppText';
import FormText from './Contribute/FormText';
import HoursField from './Contribute/HoursField';
import LocationField from './Contribute/LocationField';
import StayField from './Contribute/StayField';
import FeedbackScreen from './Spot/FeedbackScreen';

const resolver = zodResolver(spotFormSchema.extend(reportFormSchema.shape));

export default function SpotCorrection({route}) {
  const {t} = useTranslation();
  const {spot} = route.params;
  const form = useForm({resolver, defaultValues: {text: '', ...pick(spot, SPOT_FIELDS)}});
  return (
    <FeedbackScreen
      title={t('parking.correction.title')}
      spot={spot}
      form={form}
      toReport={values => ({
        type: 'correction',
        text: values.text,
        changes: changesTo(spot, values),
      })}>
      <FormText
        multiline
        name="text"
        label={t('parking.correction.label')}
        placeholder={t('parking.correction.placeholder')}
        maxLength={TEXT_LIMITS.report}
      />
      <AppText variant="kicker" role="heading" aria-level={2}>
        {t('parking.correction.details')}
      </AppText>
      <FormText multiline name="freeConditions" />
      <HoursField />
      <StayField />
      <FormText name="addressText" />
      <FormText multiline name="description" />
      <LocationField />
    </FeedbackScreen>
  );
}
