import {useHotkeys} from 'react-hotkeys-hook';

const dialogIsOpen = () => document.querySelector('dialog[open]') !== null;

/** A key that acts on the page, but not from behind a dialog. */
export const useShortcut = (key, action, enabled = true) =>
  useHotkeys(key, action, {enabled, ignoreEventWhen: dialogIsOpen});
