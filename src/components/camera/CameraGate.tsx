import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {CameraDriver} from '../../services/camera/cameraDriver';
import type {Navigation} from '../../types/routes';
import {Button} from '../Button';
import {openSettings} from '../dialogs/openSettings';
import {EmptyState} from '../EmptyState';
import {importAndShow} from '../importFlow';
import {Spinner} from '../Spinner';
import {useCameraPermission} from './useCameraPermission';

interface Props {
  camera: CameraDriver;
  /** The session that photos can be imported into when there is no camera. */
  importInto?: string;
  children: ReactNode;
}

/** Shows its children only while the camera may run, and otherwise says why. */
export function CameraGate({camera, importInto, children}: Props) {
  const navigation = useNavigation<Navigation>();
  const isFocused = useIsFocused();
  const {isGranted, askAgain} = useCameraPermission();
  const {phase, message} = useStore(camera.store);
  const [attempt, setAttempt] = useState(0);

  const importButton = importInto ? (
    <Button
      kind="plain"
      label="Import Photos"
      onPress={() => importAndShow(navigation, importInto)}
    />
  ) : null;

  if (isGranted === false) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title="Camera access is off"
        message="Cardstill needs the camera to photograph your cards. The photos stay on this device.">
        <Button label="Open Settings" onPress={openSettings} />
        <Button kind="secondary" label="Ask Again" onPress={askAgain} />
        {importButton}
      </EmptyState>
    );
  }
  if (!isGranted) {
    return <Spinner label="Starting the camera" />;
  }
  const isDown = phase === 'failed' || phase === 'missing';
  return (
    <>
      {isDown && (
        <EmptyState
          icon="camera-off-outline"
          title={phase === 'missing' ? 'No camera' : 'The camera stopped'}
          message={message ?? ''}>
          <Button label="Retry" onPress={() => setAttempt(attempt + 1)} />
          {importButton}
        </EmptyState>
      )}
      {/* Hidden, since unmounting the camera would clear its failure. */}
      <View key={attempt} style={isDown ? styles.hidden : styles.shown}>
        {isFocused && children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shown: {flex: 1},
  hidden: {display: 'none'},
});
