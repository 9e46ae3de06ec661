import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {space, surface} from '../../constants/theme';
import {useIsVip} from '../../tools/entitlementStore';
import {findClips} from '../../tools/library/listing';
import {clips, recordings} from '../../tools/libraryStore';
import {notify} from '../../tools/notify';
import {useUsesLeft} from '../../tools/quotaStore';
import {useServices} from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import ClipSummary from '../Common/ClipSummary';
import Section from '../Common/Section';
import SwitchRow from '../Common/SwitchRow';
import Touchable from '../Common/Touchable';
import useQuotaGate from '../Common/useQuotaGate';
import MaskSample from './MaskSample';

const ICONS = {plates: 'car-rear', faces: 'user-secret'};

function Cost({onGetVip}) {
  const {t} = useTranslation();
  const left = useUsesLeft();
  if (useIsVip()) return null;
  if (left > 0) return <AppText variant="caption">{t('blur.cost', {count: left})}</AppText>;
  return (
    <Banner
      tone="warning"
      title={t('common.quota.title')}
      action={{title: t('common.quota.getVip'), onPress: onGetVip}}
    />
  );
}

/** Where a blur starts: a file from the photo library, or a recording. */
export default function ChooseSource({find, onFindChange, onFile, onClip}) {
  const {t} = useTranslation();
  const {picker} = useServices();
  const mayUse = useQuotaGate();
  const [picking, setPicking] = useState(false);
  const recordingsById = recordings.use(table => table.byId);
  const clipsById = clips.use(table => table.byId);
  const newestFirst = useMemo(
    () => findClips({clipsById, recordingsById}),
    [clipsById, recordingsById],
  );
  const [main] = find;
  const other = main === 'plates' ? 'faces' : 'plates';

  async function pick() {
    if (!(await mayUse())) return;
    setPicking(true);
    try {
      const [file] = await picker.pick({types: ['video', 'photo']});
      if (file) onFile(file);
    } catch {
      notify(t('blur.pickFailed'), 'danger');
    }
    setPicking(false);
  }

  return (
    <FlatList
      data={newestFirst}
      contentContainerStyle={styles.list}
      renderItem={({item: {clip, recording}}) => (
        <Touchable onPress={async () => (await mayUse()) && onClip(clip.id)} style={styles.clip}>
          <ClipSummary clip={clip} recording={recording} />
        </Touchable>
      )}
      ListHeaderComponent={
        <View style={styles.head}>
          <Section>
            <View style={styles.invitation}>
              <MaskSample kind={main} />
              <View style={styles.words}>
                <AppText variant="heading">{t('blur.pickTitle')}</AppText>
                <AppText variant="caption">{t('blur.pickText')}</AppText>
              </View>
              <Button icon="images" title={t('blur.pick')} busy={picking} onPress={pick} />
            </View>
            <SwitchRow
              icon={ICONS[other]}
              title={t(`blur.also.${other}`)}
              value={find.length > 1}
              onChange={both => onFindChange(both ? [main, other] : [main])}
            />
          </Section>
          <Cost onGetVip={mayUse} />
          {newestFirst.length > 0 && (
            <AppText variant="kicker" role="heading" aria-level={2}>
              {t('blur.recordings')}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {gap: space.sm, padding: space.lg, paddingTop: space.xs},
  clip: {...surface, flexDirection: 'row', padding: space.sm},
  head: {gap: space.lg},
  invitation: {gap: space.lg, paddingVertical: space.lg},
  words: {gap: space.xs},
});
