import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {findDoubts, type Doubt} from '../../rules/doubts';
import {groupByCard} from '../../rules/outputs';
import {counted} from '../../rules/wording';
import type {OutputFile, Session} from '../../types/records';
import type {Navigation} from '../../types/routes';

const CONSEQUENCES: [Doubt, noun: string, consequence: string][] = [
  ['slip', 'possible slip', 'fronts and backs may be mispaired'],
  ['broken', 'unreadable photo', 'no file was made'],
  ['empty', 'empty slot', 'a lister that pairs by order would shift there'],
  ['clipped', 'clipped photo', 'the crop cuts the card'],
];

export const ResultNotices = memo(
  ({session, files}: {session: Session; files: OutputFile[]}) => {
    const navigation = useNavigation<Navigation>();
    const fallbacks = files.filter(file => file.edgeStatus === 'fallback');
    const detections = counted(fallbacks.length, 'failed detection');
    const doubts = findDoubts(session);
    const warnings = CONSEQUENCES.flatMap(([doubt, noun, consequence]) => {
      const count = doubts.filter(found => found === doubt).length;
      return count ? `${counted(count, noun)}: ${consequence}.` : [];
    });

    const showDoubtful = () =>
      navigation.popTo('Preview', {sessionId: session.id, needsLook: true});

    return (
      <>
        <Notice
          kind="success"
          title={`${counted(files.length, 'file')} ready`}
          message={
            session.cropMethod === 'smartEdge' && fallbacks.length === 0
              ? detections
              : undefined
          }
        />
        {fallbacks.length > 0 && (
          <Notice
            title={detections}
            message={`No edge was found for ${counted(groupByCard(fallbacks).length, 'card')}.`}>
            <Button kind="plain" label="Mend Edges" onPress={showDoubtful} />
          </Notice>
        )}
        {warnings.length > 0 && (
          <Notice title="Check before you upload" message={warnings.join('\n')}>
            <Button kind="plain" label="Take a Look" onPress={showDoubtful} />
          </Notice>
        )}
      </>
    );
  },
);
