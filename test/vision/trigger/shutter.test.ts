import {BACK, front} from './drawing/prints';
import type {Scene} from './drawing/scene';
import {handOn, lying, openBooth, type Setup} from './seller';

const A = front(1);

describe.each<[string, Setup]>([
  ['a crop', {}],
  ['no crop', {cropScale: null}],
])('with %s', (_, setup) => {
  function afterShot() {
    const seller = openBooth(setup);
    seller.place(A);
    return seller;
  }

  describe('shutterOpened', () => {
    test('no automatic shot follows one taken while the card settles', () => {
      const seller = openBooth(setup);
      seller.bringIn(A);
      expect(seller.letGo(375).state).toBe('stabilizing');
      seller.trigger.shutterOpened();
      seller.wait();
      expect(seller.nudge().hold).toBe('sameCard');
      expect(seller.shots).toEqual([]);
    });

    test('nor one taken with fingers on the card, but its back is shot', () => {
      const seller = openBooth(setup);
      seller.bringIn(A);
      seller.show({hand: {x: -8, y: -20, angle: 0}}, 1000);
      seller.trigger.shutterOpened();
      seller.letGo();
      seller.handle({face: BACK});
      expect(seller.shots).toEqual([BACK]);
    });
  });

  describe('movedSinceShutter', () => {
    test.each<[string, boolean, Partial<Scene>]>([
      ['nothing', false, {}],
      ['a change of exposure', false, {light: 0.7}],
      ['slight refocusing', false, {blur: 0.6}],
      ['a distant hand', false, {hand: {x: 0, y: 54, angle: 0}}],
      ['a 1 mm slip', true, {cards: [lying(A, {x: 2})]}],
      ['fingers on the card', true, {hand: handOn(lying(A))}],
    ])('after %s it is %s', (__, moved, change) => {
      const seller = afterShot();
      seller.show(change);
      seller.show({cards: [lying(A)], hand: null});
      expect(seller.trigger.movedSinceShutter()).toBe(moved);
    });

    test('each shot starts afresh', () => {
      const seller = afterShot();
      seller.nudge();
      expect(seller.trigger.movedSinceShutter()).toBe(true);
      seller.trigger.shutterOpened();
      seller.wait(250);
      expect(seller.trigger.movedSinceShutter()).toBe(false);
    });
  });

  describe('forgetShot', () => {
    test('the card is offered, and shot again only once it is straightened', () => {
      const seller = afterShot();
      seller.trigger.forgetShot();
      expect(seller.wait(2000).unshotCard).toBe(true);
      expect(seller.shots).toEqual([A]);
      expect(seller.nudge().unshotCard).toBe(false);
      expect(seller.shots).toEqual([A, A]);
    });

    test('a touch that moves nothing is enough', () => {
      const seller = afterShot();
      seller.trigger.forgetShot();
      seller.handle({});
      expect(seller.shots).toEqual([A, A]);
    });

    test('the shake from the tap itself is not', () => {
      const seller = afterShot();
      seller.wait();
      seller.show({bump: 2});
      seller.trigger.forgetShot();
      expect(seller.shake().unshotCard).toBe(true);
      expect(seller.shots).toEqual([A]);
    });

    test('a card shaken during its shot is shot again at rest', () => {
      const seller = afterShot();
      seller.show({bump: 2});
      seller.trigger.forgetShot();
      seller.shake();
      expect(seller.shots).toEqual([A, A]);
    });
  });
});
