import {randomUUID} from 'expo-crypto';
import memoize from 'lodash/memoize';
import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {describeApiError} from '../../tools/api';
import {notify} from '../../tools/notify';
import {spotTitle} from '../../tools/parking/describeSpot';
import {sendReport} from '../../tools/parking/reports';
import {useServices} from '../../tools/ServicesContext';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import Screen from '../Common/Screen';
import useAction from '../Common/useAction';
import useLeaveWhen from '../Common/useLeaveWhen';
import useSignInGate from '../Common/useSignInGate';
import useDiscardGuard from '../Contribute/useDiscardGuard';

/** The frame of a correction or report. `toReport` turns the form's values into {type, text, changes?}. */
export default function FeedbackScreen({title, spot, form, toReport, children}) {
  const {t} = useTranslation();
  const services = useServices();
  const gate = useSignInGate();
  const {busy, failure, run} = useAction();
  const [sent, setSent] = useState(false);
  // A retry of the same words reuses their id, so it makes no twin.
  const [idOf] = useState(() => memoize(() => randomUUID(), JSON.stringify));
  useLeaveWhen(sent);
  useDiscardGuard({
    unsaved: form.formState.isDirty && !sent,
    title: t('parking.feedback.discardTitle'),
  });

  async function send(values) {
    if (!(await gate({reason: t('parking.signInToReport')}))) return;
    const report = {spotId: spot.id, ...toReport(values)};
    await sendReport(services, {id: idOf(report), ...report});
    notify(t('parking.feedback.sent'));
    setSent(true);
  }

  // The field at fault may be scrolled out of sight.
  const pointToErrors = errors => !errors.text && notify(t('contribute.missing.other'), 'warning');

  return (
    <Screen
      kicker={spotTitle(spot)}
      title={title}
      footer={
        <>
          {failure && <Banner tone="danger" text={describeApiError(failure.error)} />}
          <Button
            title={t('parking.feedback.send')}
            busy={Boolean(busy)}
            onPress={() => run('send', form.handleSubmit(send, pointToErrors))}
          />
        </>
      }>
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}
