import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {FILTERS} from '../../tools/library/listing';
import {recordings} from '../../tools/libraryStore';
import Banner from '../Common/Banner';
import Pills from '../Common/Pills';
import SearchField from '../Common/SearchField';
import Findings from './Findings';
import ImportStatus from './ImportStatus';
import StorageMeter from './StorageMeter';

const countUnscanned = ({byId}) =>
  Object.values(byId).filter(({plateCount}) => plateCount === null).length;

/** Above the rows: whatever the library has to report, then storage, search and filters. */
export default function ListHead({view, onViewChange, isEmpty, importing}) {
  const {t} = useTranslation();
  const unscanned = recordings.use(state => (view.query ? countUnscanned(state) : 0));
  return (
    <View style={styles.head}>
      <ImportStatus importing={importing} />
      <Findings />
      {!isEmpty && (
        <>
          <StorageMeter />
          <SearchField
            label={t('videos.search')}
            autoCapitalize="characters"
            value={view.query}
            onChangeText={query => onViewChange({...view, query})}
          />
          <Pills
            label={t('videos.filter.label')}
            options={Object.keys(FILTERS).map(value => ({
              value,
              label: t(`videos.filter.${value}`),
            }))}
            value={view.filter}
            onChange={filter => onViewChange({...view, filter})}
          />
        </>
      )}
      {unscanned > 0 && <Banner text={t('videos.unscanned', {count: unscanned})} />}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {gap: space.md},
});
