import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findClips} from '../tools/library/listing';
import {clips, recordings} from '../tools/libraryStore';
import Button from './Common/Button';
import IconButton from './Common/IconButton';
import Screen from './Common/Screen';
import ClipList from './Videos/ClipList';
import ListHead from './Videos/ListHead';
import NoClips from './Videos/NoClips';
import SelectionBar from './Videos/SelectionBar';
import useImport from './Videos/useImport';
import useSelection from './Videos/useSelection';

const EVERYTHING = {filter: 'all', query: ''};

export default function Videos({route}) {
  const {t} = useTranslation();
  const [view, setView] = useState(EVERYTHING);
  const clipsById = clips.use(state => state.byId);
  const recordingsById = recordings.use(state => state.byId);
  const found = useMemo(
    () => findClips({clipsById, recordingsById, ...view}),
    [clipsById, recordingsById, view],
  );
  const isEmpty = found.length === 0 && Object.keys(recordingsById).length === 0;
  const selection = useSelection();
  const chosen = selection.ids && found.filter(({key}) => selection.ids.has(key));
  const importing = useImport({onImported: () => setView(EVERYTHING)});

  // A drive that has just ended must be in sight, whatever the list showed before.
  const recordedAt = route.params?.recordedAt;
  useEffect(() => setView(EVERYTHING), [recordedAt]);

  const actions = chosen ? (
    <Button variant="plain" title={t('common.done')} onPress={selection.end} />
  ) : (
    <>
      <IconButton
        icon="file-import"
        label={t('videos.import.action')}
        disabled={importing.job.running}
        onPress={importing.pick}
      />
      <IconButton icon="list-check" label={t('videos.select')} onPress={selection.begin} />
    </>
  );
  const footer = chosen && (
    <SelectionBar
      chosen={chosen}
      isAll={chosen.length > 0 && chosen.length === found.length}
      onToggleAll={() => selection.toggle(found.map(({key}) => key))}
      onDone={selection.end}
    />
  );

  return (
    <Screen
      tab
      scroll={false}
      kicker={t('videos.kicker')}
      title={chosen ? t('videos.selected', {count: chosen.length}) : t('videos.title')}
      actions={!isEmpty && actions}
      footer={footer}>
      <ClipList
        key={recordedAt}
        found={found}
        selection={selection}
        hasNews={importing.job.running}
        head={
          <ListHead view={view} onViewChange={setView} isEmpty={isEmpty} importing={importing} />
        }
        empty={<NoClips view={isEmpty ? EVERYTHING : view} importing={importing} />}
      />
    </Screen>
  );
}
