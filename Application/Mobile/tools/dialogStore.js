import {t} from 'i18next';
import {create} from 'zustand';

// On iOS, a picker or share sheet opened while the dialog is closing would close with it.
const CLOSING_MS = 120;

/** The questions waiting for an answer; the first is on screen. */
export const useDialogs = create(() => ({queue: []}));

/**
 * Shows a question with `choices` (a Button's props plus `value`). Resolves to the chosen value,
 * or to undefined if it is dismissed.
 */
export function ask({title, text, choices, cancelTitle = t('common.cancel')}) {
  return new Promise(resolve => {
    const question = {
      title,
      text,
      choices,
      cancelTitle,
      answer(value) {
        useDialogs.setState(({queue}) => ({queue: queue.filter(other => other !== question)}));
        setTimeout(resolve, CLOSING_MS, value);
      },
    };
    useDialogs.setState(({queue}) => ({queue: [...queue, question]}));
  });
}

export async function confirm({confirmTitle, danger, ...question}) {
  const choice = {title: confirmTitle, variant: danger ? 'danger' : 'primary', value: true};
  return (await ask({...question, choices: [choice]})) === true;
}
