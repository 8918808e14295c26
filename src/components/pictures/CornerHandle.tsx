import {StyleSheet, View} from 'react-native';
import {OVERLAY} from '../../theme/colors';
import {RADIUS, TOUCH_TARGET} from '../../theme/metrics';
import type {Point} from '../../types/geometry';
import {Draggable, type DragProps} from './Draggable';

/** How far a handle overhangs the picture. */
export const HANDLE_REACH = TOUCH_TARGET / 2;

interface Props extends DragProps {
  at: Point;
  isActive?: boolean;
}

export function CornerHandle({at, isActive, ...drag}: Props) {
  const left = at.x * drag.box.width - HANDLE_REACH;
  const top = at.y * drag.box.height - HANDLE_REACH;
  return (
    <Draggable
      testID="corner-handle"
      style={[styles.target, {left, top}]}
      {...drag}>
      <View style={[styles.ring, isActive && styles.active]} />
    </Draggable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  ring: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderColor: OVERLAY.solid,
    borderRadius: RADIUS.pill,
    boxShadow: `0 0 0 1.5px ${OVERLAY.shade}`,
  },
  active: {borderColor: OVERLAY.front},
});
