import {defocus} from './drawing/pixels';
import {BACK, PLAYMAT, WOOD, front} from './drawing/prints';
import {lying, openBooth, seatSeller, type Setup} from './seller';

const [A, B] = [front(1), front(2)];

describe.each<[string, Setup]>([
  ['a crop', {}],
  ['no crop', {cropScale: null}],
])('with %s', (_, setup) => {
  const withCard = {...setup, cards: [lying(A)]};

  describe('opening', () => {
    test('an empty mat is not offered', () => {
      for (const mat of [WOOD, PLAYMAT]) {
        expect(openBooth({...setup, mat}).wait()).toEqual({
          state: 'waiting',
          fire: false,
          hold: null,
          unshotCard: false,
        });
      }
    });

    test('a card is offered steadily through a shake and a change of light', () => {
      const seller = openBooth(withCard);
      const offeredFrom = seller.readings.length - 1;
      seller.shake();
      seller.show({light: 0.6}, 1000);
      expect(
        seller.readings
          .slice(offeredFrom)
          .filter(({unshotCard}) => !unshotCard),
      ).toEqual([]);
      expect(seller.shots).toEqual([]);
    });

    test('the offer ends when it is taken, and the back comes next', () => {
      const seller = openBooth(withCard);
      seller.trigger.shutterOpened();
      expect(seller.wait().unshotCard).toBe(false);
      seller.handle({face: BACK});
      expect(seller.shots).toEqual([BACK]);
    });

    test('the offer ends when the card is taken out', () => {
      expect(openBooth(withCard).remove(1000).unshotCard).toBe(false);
    });

    test("a camera's first black frames are not motion", () => {
      const seller = seatSeller(withCard);
      seller.trigger.see(
        {width: 96, height: 128, grey: new Uint8Array(96 * 128)},
        0,
      );
      expect(seller.wait(2000).unshotCard).toBe(true);
      expect(seller.shots).toEqual([]);
    });
  });

  describe('rememberShot', () => {
    const live = defocus(seatSeller(withCard).photo(), 0.7);
    const photo = {
      ...live,
      grey: live.grey.map(grey => 255 * (grey / 255) ** 0.6),
    };

    test.each([0, 1000])(
      'after %d ms, the stored card is neither offered nor shot',
      ms => {
        const seller = seatSeller(withCard);
        seller.wait(ms);
        seller.trigger.rememberShot(photo);
        expect(seller.wait().unshotCard).toBe(false);
        expect(seller.nudge().hold).toBe('sameCard');
        expect(seller.shots).toEqual([]);
      },
    );

    test('another card is still offered', () => {
      const seller = openBooth({...setup, cards: [lying(B)]});
      seller.trigger.rememberShot(photo);
      expect(seller.wait().unshotCard).toBe(true);
    });

    test('a copy is shot if the booth was empty', () => {
      const seller = seatSeller(setup);
      seller.trigger.rememberShot(photo);
      seller.wait();
      seller.place(A);
      expect(seller.shots).toEqual([A]);
    });

    test('a photo that arrives after a new shot is ignored', () => {
      const seller = openBooth(setup);
      seller.place(B);
      seller.trigger.rememberShot(photo);
      expect(seller.nudge().hold).toBe('sameCard');
    });
  });

  describe('setPaused', () => {
    test('a card laid during a pause is offered, not shot', () => {
      const seller = seatSeller(setup);
      seller.trigger.setPaused(true);
      seller.wait();
      seller.place(A);
      expect(new Set(seller.readings.map(({state}) => state))).toEqual(
        new Set(['waiting']),
      );
      seller.trigger.setPaused(false);
      expect(seller.shake().unshotCard).toBe(true);
      seller.handle({face: BACK});
      expect(seller.shots).toEqual([BACK]);
    });

    test('the card shot before the pause is not offered, but a copy is', () => {
      const seller = openBooth(setup);
      seller.place(A);
      seller.trigger.setPaused(true);
      expect(seller.nudge().unshotCard).toBe(false);
      seller.remove();
      seller.place(A);
      seller.trigger.setPaused(false);
      expect(seller.wait().unshotCard).toBe(true);
      expect(seller.shots).toEqual([A]);
    });
  });

  describe('restart', () => {
    test('what changed meanwhile is offered, not shot', () => {
      const seller = openBooth(setup);
      seller.trigger.restart();
      expect(seller.show({cards: [lying(A)]}, 2000)).toMatchObject({
        state: 'waiting',
        unshotCard: true,
      });
      expect(seller.shots).toEqual([]);
    });

    test('the last shot is remembered', () => {
      const seller = openBooth(setup);
      seller.place(A);
      seller.trigger.restart();
      expect(seller.show({light: 0.7}, 1000).unshotCard).toBe(false);
      expect(seller.nudge().hold).toBe('sameCard');
    });

    test('samples may come back in another size', () => {
      const seller = openBooth(setup);
      seller.trigger.restart();
      seller.show({size: {width: 72, height: 128}, pixelsPerMm: 0.75}, 500);
      seller.place(A);
      expect(seller.shots).toEqual([A]);
    });
  });
});
