import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {confirmLoss} from '../dialogs/ask';

/** Asks before unsaved changes are left. Call the result once they are saved. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasChanges, async ({data}) => {
    if (
      isSaved.current ||
      (await confirmLoss(
        'Discard changes?',
        'What you entered here has not been saved.',
        'Discard',
      ))
    ) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isSaved.current = true;
  };
}
