import {canBeJudged} from '@kerbsight/engine/violations/vehicles.js';
import {useTranslation} from 'react-i18next';
import {describeJobError} from '../../tools/describeJobError';
import {ask} from '../../tools/dialogStore';
import {useIsVip} from '../../tools/entitlementStore';
import {useUsesLeft} from '../../tools/quotaStore';
import {useServices} from '../../tools/ServicesContext';
import {isViolation, recogniseVehicle} from '../../tools/violations/recognition';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import JobProgress from '../Common/JobProgress';
import useJob from '../Common/useJob';
import useQuotaGate from '../Common/useQuotaGate';

function Cost() {
  const {t} = useTranslation();
  const count = useUsesLeft();
  return useIsVip() ? null : (
    <AppText variant="caption" centred>
      {t(count > 0 ? 'clip.recognise.cost' : 'clip.recognise.noneLeft', {left: count})}
    </AppText>
  );
}

/** The screen's main action, for the chosen vehicle. `onShow` is given each fresh result. */
export default function RecogniseBar({
  clip,
  scan,
  vehicles: {chosen, chosenResults},
  onShow,
  onEvidence,
}) {
  const {t} = useTranslation();
  const services = useServices();
  const mayUse = useQuotaGate();
  const job = useJob();

  async function start() {
    if (!canBeJudged(chosen, scan)) {
      await ask({
        title: t('clip.recognise.tooBrief'),
        text: t('clip.recognise.tooBriefText'),
        choices: [],
        cancelTitle: t('common.close'),
      });
      return;
    }
    if (!(await mayUse())) return;
    const found = await job.run(options =>
      recogniseVehicle(services, {clip, scan, vehicle: chosen}, options),
    );
    if (found?.length > 0) onShow(found[0]);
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
      {job.error && <Banner tone="danger" text={describeJobError(job.error)} />}
      <Button
        icon="wand-magic-sparkles"
        title={t('clip.recognise.action')}
        disabled={!chosen}
        onPress={start}
      />
      {chosen && <Cost />}
    </>
  );
}
