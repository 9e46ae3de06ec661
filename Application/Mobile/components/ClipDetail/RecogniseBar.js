import {canBeJudged} from '@kerbsight/engine/violations/vehicles.js';
import {useTranslation} from 'react-i18next';
import {ask} from '../../tools/dialogStore';
import {useIsVip} from '../../tools/entitlementStore';
import {useUsesLeft} from '../../tools/quotaStore';
import {useServices} from '../../tools/ServicesContext';
import {isViolation, recogniseVehicle} from '../../tools/violations/recognition';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import JobFailure from '../Common/JobFailure';
import JobProgress from '../Common/JobProgress';
import useJob from '../Common/useJob';
import useQuotaGate from '../Common/useQuotaGate';

/** What the button needs first, or else what it costs. */
function Footnote({isChosen}) {
  const {t} = useTranslation();
  const left = useUsesLeft();
  if (useIsVip() && isChosen) return null;
  const cost = left > 0 ? 'cost' : 'noneLeft';
  return (
    <AppText variant="caption" centred>
      {t(`clip.recognise.${isChosen ? cost : 'chooseFirst'}`, {left})}
    </AppText>
  );
}

/** The screen's main action, for the chosen vehicle. `onShow` is given each fresh result. */
export default function RecogniseBar({
  clip,
  scan,
  vehicles: {all, chosen, chosenResults},
  onShow,
  onEvidence,
}) {
  const {t} = useTranslation();
  const services = useServices();
  const mayUse = useQuotaGate();
  const job = useJob();

  const sayTooBrief = () =>
    ask({
      title: t('clip.recognise.tooBrief'),
      text: t('clip.recognise.tooBriefText'),
      choices: [],
      cancelTitle: t('common.close'),
    });

  async function recognise() {
    if (!(await mayUse())) return;
    const found = await job.run(options =>
      recogniseVehicle(services, {clip, scan, vehicle: chosen}, options),
    );
    if (found?.length > 0) onShow(found[0]);
    else if (found) await sayTooBrief();
  }

  if (job.running) return <JobProgress label={t('clip.recognise.working')} job={job} />;
  if (chosenResults.length > 0) {
    return (
      <Button
        variant={chosenResults.some(isViolation) ? 'primary' : 'secondary'}
        icon="file-shield"
        title={t('clip.actions.evidence')}
        onPress={onEvidence}
      />
    );
  }
  return (
    <>
      {job.error && <JobFailure error={job.error} />}
      <Button
        icon="wand-magic-sparkles"
        title={t('clip.recognise.action')}
        disabled={!chosen}
        onPress={() => (canBeJudged(chosen, scan) ? recognise() : sayTooBrief())}
      />
      {all.length > 0 && <Footnote isChosen={Boolean(chosen)} />}
    </>
  );
}
