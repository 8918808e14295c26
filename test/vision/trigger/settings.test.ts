import {BLANK, front} from './drawing/prints';
import {SAMPLE_MS, lying, openBooth} from './seller';

const A = front(1);

test.each([300, 700, 1300, 2000])(
  'a stability time of %d ms is how long a card must lie still',
  stableMs => {
    const seller = openBooth({settings: {stableMs}});
    const arrival = seller.readings.length;
    seller.show({cards: [lying(A)]}, 2500);
    const delay =
      (seller.readings.findIndex(({fire}) => fire) - arrival) * SAMPLE_MS;
    expect(delay).toBeGreaterThanOrEqual(stableMs);
    expect(delay).toBeLessThan(stableMs + SAMPLE_MS);
  },
);

test('a higher threshold needs a larger move to count as motion', () => {
  const moves = [0.2, 0.5, 1, 3];
  const noticed = [0.02, 0.08, 0.16, 0.3].map(
    motionThreshold =>
      moves.filter(x => {
        const seller = openBooth({
          settings: {motionThreshold},
          cards: [lying(A, {x: 0})],
        });
        return seller.show({cards: [lying(A, {x})]}).state === 'motion';
      }).length,
  );
  expect(noticed).toEqual([4, 3, 2, 1]);
});

test.each([0.02, 0.3])(
  'cards are shot at a threshold of %d',
  motionThreshold => {
    const seller = openBooth({settings: {motionThreshold}});
    seller.place(A);
    seller.remove(1000);
    seller.place(A);
    expect(seller.shots).toEqual([A, A]);
  },
);

describe('with the judgements off', () => {
  const settings = {judge: false};

  test('a blank back, which they would hold, is shot', () => {
    expect(openBooth().place(BLANK).hold).toBe('noCard');
    const seller = openBooth({settings});
    seller.place(BLANK);
    expect(seller.shots).toEqual([BLANK]);
  });

  test('every motion ends in a shot, and nothing is held', () => {
    const seller = openBooth({settings});
    seller.place(A);
    seller.nudge();
    seller.remove(1000);
    seller.bringIn(A);
    seller.wait();
    expect(seller.shots).toEqual([A, A, 'nothing', 'hand']);
    expect(seller.readings.filter(({hold}) => hold)).toEqual([]);
  });

  test('what lies there at the start is offered, not shot', () => {
    const seller = openBooth({settings, cards: [lying(BLANK)]});
    expect(seller.wait().unshotCard).toBe(true);
    expect(seller.shots).toEqual([]);
  });
});
