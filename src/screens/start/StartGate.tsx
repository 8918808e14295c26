import {useEffect, type ReactNode} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Spinner} from '../../components/Spinner';
import {startUp, useStartUp} from '../../services/startUp';
import {BarePage} from './BarePage';

/** Shows the app once its records are open, or says why they are not. */
export function StartGate({children}: {children: ReactNode}) {
  const start = useStartUp();
  useEffect(() => {
    startUp();
  }, []);

  if (start.phase === 'open') {
    return children;
  }
  return (
    <BarePage>
      {start.phase === 'opening' && <Spinner label="Opening Cardstill" />}
      {start.phase === 'openElsewhere' && (
        <EmptyState
          icon="tab"
          title="Cardstill is open in another tab"
          message="Close that tab, and this one carries on."
        />
      )}
      {start.phase === 'newerFormat' && (
        <EmptyState
          icon="update"
          title="Update Cardstill"
          message="Your sessions were saved by a newer version. They are untouched, and will open after you update."
        />
      )}
      {start.phase === 'failed' && (
        <EmptyState
          icon="folder-alert-outline"
          title="Cardstill can’t open its files"
          message={start.reason}>
          <Button label="Try Again" onPress={startUp} />
        </EmptyState>
      )}
    </BarePage>
  );
}
