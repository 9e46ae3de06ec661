import {useEffect, useId, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useReload} from '../api/hooks.js';
import {formatError} from '../tools/format.js';
import Banner from './Banner.jsx';
import './ActionDialog.css';

// Somebody else got there first, so trying again cannot help.
const OVERTAKEN = ['staleRevision', 'invalidState', 'notFound'];

/**
 * Confirms an action and runs it. `action` gets the values of `form` (react-hook-form) if there is
 * one. A failure keeps the dialog, and what was typed in it.
 */
export default function ActionDialog({
  title,
  text,
  confirm,
  danger,
  form,
  action,
  onClose,
  children,
}) {
  const {t} = useTranslation();
  const reload = useReload();
  const dialog = useRef(null);
  const titleId = useId();
  const [{busy, error}, setState] = useState({});
  const isEdited = form?.formState.isDirty;
  const overtaken = OVERTAKEN.includes(error?.code);

  useEffect(() => {
    dialog.current.showModal();
    dialog.current.querySelector('input, textarea, [type=submit]').focus();
  }, []);

  const close = () => dialog.current?.close();

  async function run(values) {
    setState({busy: true});
    try {
      await action(values);
      await reload();
      close();
    } catch (failure) {
      setState({error: failure});
    }
  }

  function submit(event) {
    event.preventDefault();
    return form ? form.handleSubmit(run)() : run();
  }

  function closed() {
    if (error) reload();
    onClose();
  }

  // A stray Escape must not throw away what was typed.
  const keepWords = event => isEdited && event.preventDefault();

  return (
    <dialog
      ref={dialog}
      className="card dialog"
      aria-labelledby={titleId}
      onCancel={keepWords}
      onClose={closed}>
      <form className="stack" onSubmit={submit} noValidate>
        <h2 id={titleId}>{title}</h2>
        <p className="muted">{text}</p>
        {children}
        {error && <Banner>{formatError(error)}</Banner>}
        <div className="row dialog-buttons">
          <button type="button" className="button" onClick={close}>
            {t(overtaken ? 'common.reload' : 'common.cancel')}
          </button>
          <button
            type="submit"
            className={`button filled ${danger ? 'danger' : ''}`}
            disabled={busy || overtaken}>
            {confirm}
          </button>
        </div>
      </form>
    </dialog>
  );
}
