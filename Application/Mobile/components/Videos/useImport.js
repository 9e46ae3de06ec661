import {t} from 'i18next';
import {useState} from 'react';
import {attempt} from '../../tools/library/clipActions';
import {importVideos} from '../../tools/library/importVideos';
import {notify} from '../../tools/notify';
import {useServices} from '../../tools/ServicesContext';
import useJob from '../Common/useJob';

/** `pick()` imports the videos that the user chooses; `refused` lists those that could not be. */
export default function useImport({onImported}) {
  const services = useServices();
  const job = useJob();
  const [refused, setRefused] = useState([]);

  async function pickAndImport() {
    const picked = await services.picker.pick({types: ['video'], multiple: true});
    if (picked.length === 0) return;
    const failures = await job.run(options => importVideos(services, picked, options));
    const count = picked.length - failures.length;
    setRefused(failures.filter(({error}) => error.code !== 'cancelled'));
    if (count === 0) return;
    notify(t('videos.import.done', {count}));
    onImported();
  }

  return {
    job,
    refused,
    pick: () => attempt(pickAndImport),
    dismiss: failure => setRefused(refused.filter(other => other !== failure)),
  };
}
