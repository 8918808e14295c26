import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {ask} from '../../components/dialogs/ask';
import type {IconName} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {
  mayRenumber,
  renumberingWarning,
} from '../../components/repair/renumbering';
import type {Action} from '../../components/Touchable';
import {describePlace, frontIndexOf, placeAt} from '../../rules/places';
import {rotatePhotos} from '../../services/sessions/framing';
import {insertSlotBefore, swapSides} from '../../services/sessions/repairs';
import {SPACE} from '../../theme/metrics';
import type {SlotProps} from './SlotProps';

type Tool = Action & {icon: IconName; label: string};

export function PhotoTools({navigation, session, index}: SlotProps) {
  const {id: sessionId, slots, mode, cropMethod} = session;
  const captureId = slots[index].capture?.id;
  const showPreview = () =>
    navigation.popTo('Preview', {sessionId}, {merge: true});

  const handleInsert = async (at: number) => {
    const answer = await ask({
      title: `Insert ${describePlace(placeAt(session, at))}?`,
      message:
        'Every later photo moves down by one, which mends a missed shot.',
      warning: renumberingWarning(session, at),
      choices: [
        {label: 'Leave Empty', kind: 'secondary'},
        {label: 'Shoot Now'},
      ],
    });
    const slotId = answer && (await insertSlotBefore(sessionId, slots[at].id));
    if (slotId && answer === 'Shoot Now') {
      navigation.navigate('Capture', {sessionId, slotId});
    } else if (slotId) {
      showPreview();
    }
  };

  const handleSwap = async () => {
    if (await mayRenumber(session, frontIndexOf(mode, index))) {
      await swapSides(sessionId, slots[index].id);
      showPreview();
    }
  };

  const tools: (Tool | false)[] = [
    !!captureId && {
      icon: 'rotate-right',
      label: 'Rotate',
      onPress: () => rotatePhotos(sessionId, [captureId], 1),
    },
    !!captureId && {
      icon: 'vector-square',
      label: 'Corners',
      onPress: () => navigation.navigate('Corners', {sessionId, captureId}),
    },
    !!captureId &&
      cropMethod === 'manual' && {
        icon: 'crop',
        label: 'Crop From Here',
        onPress: () =>
          navigation.navigate('CropSetup', {
            sessionId,
            fromCaptureId: captureId,
          }),
      },
    {
      icon: 'table-column-plus-before',
      label: 'Insert Before',
      onPress: () => handleInsert(index),
    },
    index + 1 < slots.length && {
      icon: 'table-column-plus-after',
      label: 'Insert After',
      onPress: () => handleInsert(index + 1),
    },
    mode === 'frontBack' && {
      icon: 'swap-horizontal',
      label: 'Swap Sides',
      once: true,
      onPress: handleSwap,
    },
  ];

  return (
    <Card style={styles.tools}>
      {tools
        .filter(tool => !!tool)
        .map(tool => (
          <View key={tool.label} style={styles.cell}>
            <IconButton color="link" captioned {...tool} />
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    rowGap: SPACE.xs,
    padding: SPACE.xs,
  },
  cell: {flexGrow: 1, width: '33%'},
});
