import {useRef} from 'react';
import {View, type GestureResponderEvent, type ViewProps} from 'react-native';
import type {Point, Size} from '../../types/geometry';

export interface DragProps {
  /** The box that a drag is measured against. */
  box: Size;
  /** Returns what to call as the finger moves, with shares of the box. */
  onGrab(): (moved: Point) => void;
}

export function Draggable({box, onGrab, ...view}: DragProps & ViewProps) {
  const follow = useRef<(event: GestureResponderEvent) => void>(null);

  const handleGrant = ({
    nativeEvent: {pageX, pageY},
  }: GestureResponderEvent) => {
    const onMove = onGrab();
    follow.current = ({nativeEvent}) =>
      onMove({
        x: (nativeEvent.pageX - pageX) / box.width,
        y: (nativeEvent.pageY - pageY) / box.height,
      });
  };

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={event => follow.current?.(event)}
      {...view}
    />
  );
}
