import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {describeProblem} from '../../tools/contribute/describeProblem';
import {drafts} from '../../tools/contribute/drafts';
import {flushOutbox, queueDraft} from '../../tools/contribute/outbox';
import {discard, reopen, withdraw} from '../../tools/contribute/submissions';
import {confirm} from '../../tools/dialogStore';
import {notify} from '../../tools/notify';
import {useServices} from '../../tools/ServicesContext';
import useAction from '../Common/useAction';
import useSignInGate from '../Common/useSignInGate';

const BY_STATUS = {
  draft: ['edit', 'delete'],
  returned: ['edit', 'delete'],
  queued: ['sendNow', 'edit'],
  pending: ['withdraw'],
  withdrawn: ['edit', 'delete'],
  rejected: ['fix', 'delete'],
  approved: ['view'],
  hidden: [],
};

const confirmTo = (name, danger) =>
  confirm({
    title: t(`contribute.confirm.${name}Title`),
    text: t(`contribute.confirm.${name}Text`),
    confirmTitle: t(`contribute.actions.${name}`),
    danger,
  });

/** What can be done with a submission, as Buttons' props. `onStale` is called when one is refused. */
export default function useSubmissionActions(submission, onStale) {
  const services = useServices();
  const navigation = useNavigation();
  const gate = useSignInGate();
  const {busy, run} = useAction();

  async function edit() {
    const draft = (await gate()) && (await reopen(services, submission));
    if (draft) navigation.navigate('Contribute', {draftId: draft.id});
  }

  const actions = {
    edit,
    fix: edit,
    view: async () => navigation.push('Spot', {spotId: submission.id}),
    async sendNow() {
      await flushOutbox(services);
      if (drafts.get(submission.id)?.queued) notify(t('contribute.stillQueued'), 'warning');
    },
    sendOrdinary: async () =>
      (await confirmTo('sendOrdinary')) &&
      queueDraft(services, submission.id, {confirmOrdinary: true}),
    withdraw: async () => (await confirmTo('withdraw')) && withdraw(services, submission),
    delete: async () => (await confirmTo('delete', true)) && discard(services, submission),
  };

  function explain(error) {
    notify(describeProblem(error), 'danger');
    onStale();
  }

  const names =
    submission.problem === 'confirmOrdinary'
      ? ['edit', 'sendOrdinary', 'delete']
      : BY_STATUS[submission.status];
  return names.map(name => ({
    name,
    title: t(`contribute.actions.${name}`),
    busy: busy === name,
    onPress: () => run(name, () => actions[name]().catch(explain)),
  }));
}
