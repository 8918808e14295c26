import type {FallbackProps} from 'react-error-boundary';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {BarePage} from './BarePage';

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  return (
    <BarePage>
      <EmptyState
        icon="alert-circle-outline"
        title="This screen stopped working"
        message="Your sessions and photos are safe.">
        <Button label="Back to Home" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </BarePage>
  );
}
