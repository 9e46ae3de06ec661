import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import {describeProblem} from '../tools/contribute/describeProblem';
import {drafts, isBlank} from '../tools/contribute/drafts';
import {useNetwork} from '../tools/networkStore';
import Badge from './Common/Badge';
import Banner from './Common/Banner';
import Button from './Common/Button';
import Screen from './Common/Screen';
import Counter from './Contribute/Counter';
import FormText from './Contribute/FormText';
import HoursField from './Contribute/HoursField';
import LocationField from './Contribute/LocationField';
import NearbyHint from './Contribute/NearbyHint';
import PhotosField from './Contribute/PhotosField';
import RewardChecklist from './Contribute/RewardChecklist';
import StayField from './Contribute/StayField';
import useDraftForm from './Contribute/useDraftForm';

function DraftForm({draft}) {
  const {t} = useTranslation();
  const online = useNetwork(network => network.online);
  const {form, values, check, unsaved, busy, submit} = useDraftForm(draft);
  const lacksPhoto = form.formState.isSubmitted && check.missing.includes('photos');
  const outcome = check.rewardEligible
    ? {tone: 'success', icon: 'crown', label: t('contribute.reward.eligible')}
    : {label: t('contribute.reward.notYet')};

  return (
    <Screen
      kicker={t(isBlank(draft) || unsaved ? 'parking.title' : 'contribute.saved')}
      title={t('contribute.title')}
      footer={
        <>
          {unsaved && <Banner tone="danger" text={t('contribute.notSaved')} />}
          <View style={styles.footer}>
            <Badge {...outcome} style={styles.outcome} />
            <Button
              title={t('contribute.submit')}
              busy={busy}
              onPress={submit}
              style={styles.submit}
            />
          </View>
        </>
      }>
      <FormProvider {...form}>
        {/* Submit may yet ask a question, which iOS cannot show over a picker. */}
        <View style={[styles.fields, busy && styles.held]}>
          {draft.problem && <Banner tone="warning" text={describeProblem({code: draft.problem})} />}
          {!online && <Banner icon="wifi" text={t('contribute.offline')} />}
          <RewardChecklist check={check} />
          <LocationField />
          {!check.missing.includes('location') && <NearbyHint lat={values.lat} lng={values.lng} />}
          <FormText name="addressText" hint={t('contribute.addressHint')} />
          <PhotosField
            draft={draft}
            check={check}
            error={lacksPhoto && t('contribute.missing.photos')}
          />
          <FormText
            multiline
            name="description"
            hint={t('contribute.descriptionHint')}
            aside={<Counter of="characters" check={check} />}
          />
          <FormText multiline name="freeConditions" />
          <HoursField />
          <StayField />
        </View>
      </FormProvider>
    </Screen>
  );
}

export default function Contribute({route}) {
  const {t} = useTranslation();
  const draft = drafts.use(({byId}) => byId[route.params.draftId]);
  // A sent draft may be gone before the screen has slid away.
  return draft ? (
    <DraftForm key={draft.id} draft={draft} />
  ) : (
    <Screen title={t('contribute.title')} />
  );
}

const styles = StyleSheet.create({
  fields: {gap: space.lg},
  held: {pointerEvents: 'box-only'},
  footer: {flexDirection: 'row', gap: space.md, justifyContent: 'space-between'},
  outcome: {alignSelf: 'center', flexShrink: 1},
  submit: {minWidth: '38%'},
});
