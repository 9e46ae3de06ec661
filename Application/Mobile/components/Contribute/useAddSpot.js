import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {describeProblem} from '../../tools/contribute/describeProblem';
import {isBlank, ownDrafts, startDraft} from '../../tools/contribute/drafts';
import {ask} from '../../tools/dialogStore';
import {notify} from '../../tools/notify';
import useAction from '../Common/useAction';
import useSignInGate from '../Common/useSignInGate';

async function chooseDraft() {
  const unfinished = ownDrafts().findLast(draft => !draft.queued && !isBlank(draft));
  if (!unfinished) return startDraft();
  const choice = await ask({
    title: t('contribute.unfinished.title'),
    text: unfinished.fields.addressText || undefined,
    choices: [
      {title: t('contribute.unfinished.resume'), variant: 'primary', value: () => unfinished},
      {title: t('contribute.unfinished.fresh'), value: startDraft},
    ],
  });
  return choice?.();
}

/** Gives the function that signs the user in and opens the form. */
export default function useAddSpot() {
  const navigation = useNavigation();
  const gate = useSignInGate();
  const {run} = useAction();

  async function open() {
    const draft = (await gate({reason: t('contribute.signInToAdd')})) && (await chooseDraft());
    if (draft) navigation.navigate('Contribute', {draftId: draft.id});
  }
  return () => run('open', () => open().catch(error => notify(describeProblem(error), 'danger')));
}
