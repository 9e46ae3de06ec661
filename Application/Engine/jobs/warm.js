import {warmModels} from '../models/pool.js';

export default async function warm({find}, job) {
  await job.stage('warm', () => warmModels(find));
}
