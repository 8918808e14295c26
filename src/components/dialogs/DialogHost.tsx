import {AppText} from '../AppText';
import {Button} from '../Button';
import {Notice} from '../Notice';
import {Progress} from '../Progress';
import {useDialogs} from './ask';
import {Dialog} from './Dialog';

/** Shows what `ask` and `withProgress` call for. */
export function DialogHost() {
  const {questions, progress} = useDialogs();
  if (questions.length === 0) {
    return (
      progress && (
        <Dialog title={progress.label} sticky onDismiss={progress.cancel}>
          <Progress {...progress} />
        </Dialog>
      )
    );
  }
  const {title, message, warning, choices, dismissLabel, answer} = questions[0];
  return (
    <Dialog
      title={title}
      dismissLabel={dismissLabel}
      stacked={choices.length > 1}
      onDismiss={() => answer(null)}
      actions={choices.map(choice => (
        <Button
          key={choice.label}
          {...choice}
          onPress={() => answer(choice.label)}
        />
      ))}>
      {message ? <AppText color="detail">{message}</AppText> : null}
      {warning ? <Notice message={warning} /> : null}
    </Dialog>
  );
}
