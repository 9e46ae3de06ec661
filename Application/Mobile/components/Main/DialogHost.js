import {useDialogs} from '../../tools/dialogStore';
import Button from '../Common/Button';
import Dialog from '../Common/Dialog';

export default function DialogHost() {
  const question = useDialogs(({queue}) => queue[0]);
  if (!question) return null;
  const {title, text, choices, cancelTitle, answer} = question;
  // The next question reuses the dialog: iOS cannot present a modal while it dismisses another.
  return (
    <Dialog title={title} text={text} onClose={() => answer()}>
      {choices.map(({value, ...button}) => (
        <Button key={button.title} variant="secondary" {...button} onPress={() => answer(value)} />
      ))}
      <Button variant="plain" title={cancelTitle} onPress={() => answer()} />
    </Dialog>
  );
}
