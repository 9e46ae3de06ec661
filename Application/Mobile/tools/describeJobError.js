import {t} from 'i18next';

/** What went wrong with a file or an engine job, in the user's words. */
export const describeJobError = error =>
  t([`common.jobError.${error.code}`, 'common.jobError.failed'], {replace: error.detail});
