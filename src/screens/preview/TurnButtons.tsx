import {IconButton} from '../../components/IconButton';
import type {QuarterTurns} from '../../types/recipe';

interface Props {
  /** What is turned, for the buttons' names. */
  subject: string;
  disabled?: boolean;
  onTurn(by: QuarterTurns): Promise<void>;
}

export function TurnButtons({subject, disabled, onTurn}: Props) {
  return (
    <>
      <IconButton
        icon="rotate-left"
        label={`Rotate ${subject} left`}
        color="link"
        disabled={disabled}
        onPress={() => onTurn(3)}
      />
      <IconButton
        icon="rotate-right"
        label={`Rotate ${subject} right`}
        color="link"
        disabled={disabled}
        onPress={() => onTurn(1)}
      />
    </>
  );
}
