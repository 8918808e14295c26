import {StyleSheet} from 'react-native';
import {FittedBox} from '../../components/pictures/FittedBox';
import {SlotPicture} from '../../components/pictures/SlotPicture';
import {StoredImage} from '../../components/pictures/StoredImage';
import {useDrawing} from '../../components/pictures/useDrawing';
import {planImage} from '../../rules/recipes';
import {drawFullSize} from '../../services/images/onScreen';
import {SPACE} from '../../theme/metrics';
import type {Session} from '../../types/records';

/** The thumbnail at once, and over it the final image when that is drawn. */
export function FullPicture({
  session,
  index,
}: {
  session: Session;
  index: number;
}) {
  const plan = planImage(session, index);
  const {path} = useDrawing(plan?.key ?? '', async signal =>
    plan ? drawFullSize(plan, signal) : undefined,
  );
  return (
    <FittedBox aspect={1} margin={SPACE.s}>
      {size => (
        <SlotPicture session={session} index={index} style={size}>
          {path ? (
            <StoredImage
              path={path}
              alt="The finished picture"
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </SlotPicture>
      )}
    </FittedBox>
  );
}
