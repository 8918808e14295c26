import {createCamera, photoInBase64, standInForWebcam} from './camera';
import {loadCardFonts} from './cards/design';
import {createControls} from './controls';
import {createDealer} from './dealer';
import {bumpMount, lay, nudge, passHand, takeAway} from './moves';
import {sceneWith, VIEW} from './scene';
import {createStage} from './stage';

const fontsLoaded = loadCardFonts();
const camera = createCamera();
const dealer = createDealer(createStage(camera, fontsLoaded));
const cameraChanged = () => dealer.cameraChanged(camera.isOpen());

standInForWebcam(camera, cameraChanged);
// A hidden tab keeps its stream, but takes no photos.
document.addEventListener('visibilitychange', cameraChanged);
cameraChanged();
document.body.append(createControls(dealer));

window.booth = {
  lay: (card, side) => dealer.perform(scene => lay(scene, {card, side})),
  takeAway: () => dealer.perform(takeAway),
  nudge: () => dealer.perform(nudge),
  passHand: () => dealer.perform(passHand),
  bumpMount: (dx, dy) =>
    dealer.perform(scene =>
      bumpMount(scene, {x: dx * VIEW.width, y: dy * VIEW.height}),
    ),
  nextSide: dealer.nextSide,
  async photo(card, side) {
    await fontsLoaded;
    return photoInBase64(sceneWith({card, side}));
  },
};
