import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {ImagePlan} from '../../rules/recipes';
import {drawThumbnail} from '../../services/images/onScreen';
import {Icon} from '../Icon';
import {StoredImage} from './StoredImage';
import {useDrawing} from './useDrawing';

/** Fills its parent, which should centre its content. */
export const Thumbnail = memo(({plan}: {plan: ImagePlan}) => {
  const {path, hasFailed} = useDrawing(plan.key, signal =>
    drawThumbnail(plan, signal),
  );
  if (hasFailed) {
    return <Icon name="image-broken-variant" />;
  }
  return path ? (
    <StoredImage path={path} style={StyleSheet.absoluteFill} />
  ) : null;
});
