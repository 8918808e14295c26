import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Point} from '../../types/geometry';
import {IconButton} from '../IconButton';
import {Row} from '../Row';

const DIRECTIONS = [
  {name: 'left', x: -1, y: 0},
  {name: 'up', x: 0, y: -1},
  {name: 'down', x: 0, y: 1},
  {name: 'right', x: 1, y: 0},
] as const;

interface Props {
  /** As a share of the photo. */
  step: number;
  onNudge(by: Point): void;
  children?: ReactNode;
}

/** Does with taps what a drag does. */
export function NudgeButtons({step, onNudge, children}: Props) {
  return (
    <Row style={styles.row}>
      {DIRECTIONS.map(({name, x, y}) => (
        <IconButton
          key={name}
          icon={`arrow-${name}-bold`}
          label={`Move ${name}`}
          onPress={() => onNudge({x: x * step, y: y * step})}
        />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'space-evenly', columnGap: 0, rowGap: 0},
});
