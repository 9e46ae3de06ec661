import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {space} from '../constants/theme';
import {refreshAccount} from '../tools/account/refreshAccount';
import {describeApiError} from '../tools/api';
import {drafts} from '../tools/contribute/drafts';
import {fetchOwnSpots, useOwnSpots} from '../tools/contribute/ownSpots';
import {listSubmissions} from '../tools/contribute/submissions';
import {useServices} from '../tools/ServicesContext';
import {useSession} from '../tools/sessionStore';
import Banner from './Common/Banner';
import IconButton from './Common/IconButton';
import Screen from './Common/Screen';
import StateView from './Common/StateView';
import useAction from './Common/useAction';
import useLeaveWhen from './Common/useLeaveWhen';
import useAddSpot from './Contribute/useAddSpot';
import useRefresh from './Parking/useRefresh';
import SubmissionCard from './Submissions/SubmissionCard';

export default function Submissions() {
  const {t} = useTranslation();
  const services = useServices();
  const userId = useSession(session => session.user?.id);
  const draftsById = drafts.use(table => table.byId);
  const spots = useOwnSpots(own => own.spots);
  const addSpot = useAddSpot();
  const pull = useAction();
  // An approval may have brought a reward, so the account is fetched too.
  const sync = useRefresh(
    useCallback(() => Promise.all([fetchOwnSpots(services), refreshAccount(services)]), [services]),
  );
  const submissions = useMemo(
    () => listSubmissions(userId, draftsById, spots),
    [userId, draftsById, spots],
  );
  const retry = {title: t('common.retry'), onPress: sync.refresh};
  useLeaveWhen(!userId);

  const empty = sync.error
    ? {
        icon: 'wifi',
        tone: 'warning',
        title: t('contribute.notLoaded'),
        text: describeApiError(sync.error),
        action: retry,
      }
    : {
        icon: 'square-parking',
        title: t('contribute.empty'),
        text: t('parking.emptyText'),
        action: {icon: 'plus', title: t('parking.addFirst'), onPress: addSpot},
      };

  return (
    <Screen
      scroll={false}
      kicker={t('parking.title')}
      title={t('contribute.submissions')}
      actions={<IconButton icon="plus" label={t('contribute.title')} onPress={addSpot} />}>
      <FlatList
        data={submissions}
        renderItem={({item}) => <SubmissionCard submission={item} onStale={sync.refresh} />}
        refreshing={Boolean(pull.busy)}
        onRefresh={() => pull.run('refresh', sync.refresh)}
        ListHeaderComponent={
          sync.cached &&
          submissions.length > 0 && (
            <Banner icon="wifi" text={t('contribute.stale')} action={retry} />
          )
        }
        ListEmptyComponent={sync.loading ? <StateView loading /> : <StateView {...empty} />}
        contentContainerStyle={styles.cards}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: {flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs},
});
