import {zodResolver} from '@hookform/resolvers/zod';
import {checkSubmission, spotFormSchema} from '@kerbsight/rules';
import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {blurPhotos, isReady} from '../../tools/contribute/draftPhotos';
import {drafts, saveFields} from '../../tools/contribute/drafts';
import {queueDraft} from '../../tools/contribute/outbox';
import {rewardSteps} from '../../tools/contribute/rewardSteps';
import {confirm} from '../../tools/dialogStore';
import {notify} from '../../tools/notify';
import {useServices} from '../../tools/ServicesContext';
import useAction from '../Common/useAction';
import useSignInGate from '../Common/useSignInGate';

const resolver = zodResolver(spotFormSchema);

function acceptOrdinary(check) {
  const lacking = rewardSteps(check)
    .filter(step => !step.done)
    .map(step => `• ${step.text}`);
  return confirm({
    title: t('contribute.ordinary.title'),
    text: [t('contribute.ordinary.text'), ...lacking].join('\n'),
    confirmTitle: t('contribute.ordinary.confirm'),
    cancelTitle: t('contribute.keepEditing'),
  });
}

/** The form of a draft. Every change is saved as it is made. */
export default function useDraftForm({id, fields, photos}) {
  const services = useServices();
  const navigation = useNavigation();
  const gate = useSignInGate();
  const [defaultValues] = useState(fields);
  const form = useForm({resolver, defaultValues});
  const values = useWatch({control: form.control});
  const [unsaved, setUnsaved] = useState(false);
  const {busy, failure, run} = useAction();
  const check = checkSubmission({...values, photos});

  useEffect(() => {
    blurPhotos(services, id);
    const save = state =>
      saveFields(id, {...state.values}).then(
        () => setUnsaved(false),
        () => setUnsaved(true),
      );
    return form.subscribe({formState: {values: true}, callback: save});
  }, [services, form, id]);

  // The field at fault may be scrolled out of sight.
  const nameWhatIsMissing = () =>
    notify(t(`contribute.missing.${check.missing[0] ?? 'other'}`), 'warning');

  async function submit(valid) {
    await saveFields(id, valid);
    await blurPhotos(services, id);
    const finished = drafts.get(id).photos;
    const final = checkSubmission({...valid, photos: finished});
    if (!final.canSubmit || !finished.every(isReady)) return nameWhatIsMissing();
    if (!final.rewardEligible && !(await acceptOrdinary(final))) return undefined;
    // The session may have ended while the form was open.
    if (!(await gate({reason: t('contribute.signInToAdd')}))) return undefined;
    await queueDraft(services, id, {confirmOrdinary: !final.rewardEligible});
    return navigation.isFocused() && navigation.popTo('Submissions');
  }

  return {
    form,
    values,
    check,
    unsaved: unsaved || Boolean(failure),
    busy: Boolean(busy),
    submit: () => run('submit', form.handleSubmit(submit, nameWhatIsMissing)),
  };
}
