import {displayPlate} from '@kerbsight/engine/detection/plateGrammar.js';
import {t} from 'i18next';

export function trackName({manual, kind, text}) {
  if (manual) return t('blur.track.manual');
  return text ? displayPlate(text) : t(`blur.track.${kind}`);
}
