import {act, screen} from '@testing-library/react-native';
import {phone} from '../doubles/phone';
import {camera} from '../doubles/visionCamera';
import {BACK, show} from './booth';
import * as seller from './seller';

const {counts, eventually, sees, tap} = seller;

const TONES = {
  880: 'front',
  1175: 'back',
  392: 'trouble',
  988: 'slip',
  1760: 'tick',
};
const heard = () =>
  phone.sounded.filter(note => note.startMs < 1).map(note => TONES[note.hertz]);

async function liftOut() {
  await show(null);
  await sees('No card');
}

test('S1 to S4: copies of one card are shot by ear, and an empty booth is not', async () => {
  await seller.reachCapture('Front and back');
  await counts(() => tap('Shoot this as card 1, front'));
  for (const face of [BACK, 1, BACK]) {
    await liftOut();
    await counts(() => show(face));
  }
  await show(BACK, 9);
  await sees('Same card');

  expect(heard()).toEqual(['front', 'back', 'front', 'back', 'tick']);
  expect(seller.photoCount()).toBe(4);
  expect(phone.keptAwake).toBe(true);
  await sees('Card 3 — FRONT');
  expect(screen.getAllByLabelText(/^card 2, /)).toHaveLength(2);

  await tap('Finish');
  await sees('Preview');
  await eventually(() =>
    expect([phone.keptAwake, camera.isRunning]).toEqual([false, false]),
  );
});

test('S5: after a kill, Capture asks for the same side and knows the card in the booth', async () => {
  await seller.reachCapture('Front and back');
  await seller.shootByHand(1, BACK, 2);
  seller.openApp();
  await tap('Box');
  await sees('Card 2 — BACK');
  await seller.shutterIsReady();
  await seller.rest(2000);
  expect(screen.queryByText(/^Shoot this/)).toBeNull();
  expect(seller.photoCount()).toBe(3);
  await counts(() => show(BACK));
});

test('a failed shot is heard, and the same side is asked for again', async () => {
  await seller.reachCapture('Front and back');
  camera.failNextPhoto();
  await show(2);
  await sees('Not counted: card 1, front');
  expect([heard(), seller.photoCount()]).toEqual([['trouble'], 0]);
  await counts(() => tap('Shoot this as card 1, front'));
  await eventually(() => expect(screen.queryByText(/^Not counted/)).toBeNull());
});

test('after Retake Last the card is offered, and is shot again once straightened', async () => {
  await seller.reachCapture();
  await counts(() => show(2, 12));
  await tap('Retake Last');
  await sees('Shoot this as card 1, front');
  expect(seller.photoCount()).toBe(0);
  await counts(() => show(2));
});

test('a card laid down during Pause Auto is offered on resuming, not shot', async () => {
  await seller.reachCapture();
  await seller.shootByHand(1);
  await show(2);
  await seller.rest(1500);
  await tap('Resume Auto');
  await seller.rest(1500);
  await sees('Shoot this as card 2, front');
  expect(seller.photoCount()).toBe(1);
});

test('Capture warns of low storage, stops under 200 MB and goes on once there is room', async () => {
  await seller.reachCapture();
  phone.freeBytes = 280e6;
  await sees('Storage is low: room for about 21 more photos.');
  phone.freeBytes = 199e6;
  await sees('Storage nearly full');
  await show(2);
  await seller.rest(1500);
  expect(seller.control('Shutter')).toBeDisabled();
  expect([heard(), seller.photoCount()]).toEqual([['trouble'], 0]);

  phone.freeBytes = 5e9;
  await seller.shutterIsReady();
  await counts(() => show(3));
});

test('Finish waits for a photo that is still on its way', async () => {
  await seller.reachCapture();
  const deliver = camera.holdNextPhoto();
  await tap('Shutter');
  await tap('Finish');
  deliver();
  expect(await seller.processAndShare()).toEqual([['box_0001_F.jpg', 1]]);
});

test('a doubled front gives its own tone, and one tap mends it', async () => {
  await seller.reachCapture('Front and back');
  await seller.shootByHand(1, BACK, 2, BACK, 3, 3);
  await sees('Possible slip at card 3, back');
  expect(heard().at(-1)).toBe('slip');
  await tap('Extra shot');
  await sees('Card 3 — BACK');
  await tap('Undo');
  await sees('Card 4 — FRONT');
});

test('a bumped mount is reported at once, and the new crop holds from there', async () => {
  await seller.reachCapture();
  await counts(() => tap('Shutter'));
  await counts(() => show(2, 70));
  await sees('The crop cuts off card 2, front');
  expect(heard().at(-1)).toBe('trouble');
  await tap('Adjust Crop');
  await tap('Save');
  await tap('Finish');
  await sees('Needs a look (0)');
  expect(await seller.processAndShare()).toEqual([
    ['box_0001_F.jpg', 1],
    ['box_0002_F.jpg', 2],
  ]);
});

test('the camera comes back after an interruption, and after a failure with Retry', async () => {
  await seller.reachCapture();
  await act(async () => camera.interrupt());
  await sees('Camera paused');
  expect(seller.control('Shutter')).toBeDisabled();
  await act(async () => camera.resume());
  await seller.shutterIsReady();

  await act(async () => camera.fail());
  await tap('Retry');
  await seller.shutterIsReady();
  await counts(() => show(2));
});

test('the camera starts when the seller returns from allowing it in Settings', async () => {
  phone.answers.camera = 'refuse';
  seller.openApp();
  await seller.startSession();
  await tap('Open Settings');
  await act(async () => phone.setAppState('background'));
  phone.permissions.camera = 'granted';
  await act(async () => phone.setAppState('active'));
  expect(
    await sees(
      phone.platform === 'ios'
        ? 'Locks on the first card'
        : 'Tap the card to lock',
    ),
  ).toBeOnTheScreen();
});

test('S15: a test shot can be enlarged, with advice on a soft picture', async () => {
  await show(1);
  seller.openApp();
  await seller.startSession();
  await tap('Test Shot');
  await tap('Enlarge');
  await sees(/raise it and zoom in/);
  expect(
    screen.getByLabelText('The middle of the test shot'),
  ).toBeOnTheScreen();
});
