import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormColumn} from '../../components/forms/FormColumn';
import {Progress} from '../../components/Progress';
import {counted} from '../../rules/wording';
import type {ProcessCount} from '../../services/process/processing';

function timeLeft(seconds: number): string {
  const time =
    seconds < 90
      ? counted(Math.ceil(seconds), 'second')
      : counted(Math.round(seconds / 60), 'minute');
  return `about ${time} left`;
}

export function ProcessProgress({
  progress,
  onCancel,
}: {
  progress: ProcessCount;
  onCancel(): unknown;
}) {
  const {done, total, secondsLeft} = progress;
  return (
    <FormColumn>
      <Card>
        <AppText variant="title">Making your files</AppText>
        <Progress
          label="Processing"
          done={done}
          total={total}
          note={secondsLeft ? timeLeft(secondsLeft) : undefined}
        />
        <Button kind="secondary" label="Cancel" onPress={onCancel} />
      </Card>
    </FormColumn>
  );
}
