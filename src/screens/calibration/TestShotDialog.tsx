import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/dialogs/Dialog';
import {StoredImage} from '../../components/pictures/StoredImage';
import {RADIUS} from '../../theme/metrics';

export function TestShotDialog({
  path,
  onClose,
}: {
  path: string;
  onClose(): void;
}) {
  const [isEnlarged, setEnlarged] = useState(false);
  return (
    <Dialog
      title="Test shot"
      dismissLabel="Close"
      onDismiss={onClose}
      actions={
        <Button
          label={isEnlarged ? 'Show All' : 'Enlarge'}
          onPress={() => setEnlarged(!isEnlarged)}
        />
      }>
      <View style={styles.window}>
        <StoredImage
          path={path}
          alt={
            isEnlarged ? 'The middle of the test shot' : 'The whole test shot'
          }
          // Android would otherwise shrink the photo as it loads.
          resizeMethod="none"
          style={isEnlarged ? styles.enlarged : StyleSheet.absoluteFill}
        />
      </View>
      <AppText variant="detail">
        The card’s small print should be sharp. If it is soft, the phone is too
        close: raise it and zoom in.
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  window: {aspectRatio: 1, overflow: 'hidden', borderRadius: RADIUS.control},
  enlarged: {
    position: 'absolute',
    left: '-250%',
    top: '-250%',
    width: '600%',
    height: '600%',
  },
});
