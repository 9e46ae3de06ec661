import {REJECT_REASONS} from '@kerbsight/rules';
import {t} from 'i18next';
import {describeApiError} from '../api';

/** Why a call about a spot, or saving its draft, failed. */
export const describeProblem = error =>
  t([`contribute.problem.${error.code}`, `common.jobError.${error.code}`], {
    defaultValue: describeApiError(error),
  });

export const describeRejection = reason =>
  REJECT_REASONS.includes(reason) ? t(`contribute.reason.${reason}`) : reason;
