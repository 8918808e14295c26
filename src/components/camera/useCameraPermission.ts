import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {permissions} from '../../native/permissions';

interface CameraPermission {
  /** Null until the system has answered. */
  isGranted: boolean | null;
  askAgain(): Promise<void>;
}

export function useCameraPermission(): CameraPermission {
  const [isGranted, setGranted] = useState<boolean | null>(null);
  const askAgain = useCallback(
    () =>
      permissions.request('camera').then(setGranted, () => setGranted(false)),
    [],
  );

  useEffect(() => {
    askAgain();
    // The seller may be coming back from the system's settings.
    const subscription = AppState.addEventListener('change', async state => {
      if (state === 'active' && (await permissions.isGranted('camera'))) {
        setGranted(true);
      }
    });
    return () => subscription.remove();
  }, [askAgain]);

  return {isGranted, askAgain};
}
