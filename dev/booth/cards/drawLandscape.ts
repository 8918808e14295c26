import {blend, box, disc, fill, type Pen, sparkle} from '../canvas';
import type {Random} from '../random';
import type {Landmark} from './landmarks';
import type {Realm} from './realms';

export const ART = {width: 546, height: 470};
const GROUND = 405;

function drawSky(pen: Pen, realm: Realm, sunX: number, random: Random) {
  const sky = blend(pen.createLinearGradient(0, 0, 0, 320), realm.sky);
  fill(pen, box(0, 0, ART.width, ART.height), sky);
  for (let star = 0; realm.isNight && star < 70; star++) {
    const shape = sparkle(random(0, ART.width), random(0, 250), random(2, 7));
    fill(pen, shape, realm.sun);
  }

  const sunY = random(70, 160);
  const radius = random(36, 66);
  for (const halo of [2.5, 1.9, 1.4]) {
    fill(pen, disc(sunX, sunY, radius * halo), `${realm.sun}1c`);
  }
  fill(pen, disc(sunX, sunY, radius), realm.sun);

  for (let cloud = 0; !realm.isNight && cloud < 4; cloud++) {
    const [x, y] = [random(-40, ART.width - 80), random(25, 190)];
    const shape = box(x, y, random(120, 190), 15, 8);
    shape.addPath(box(x + 30, y - 11, random(50, 80), 18, 9));
    fill(pen, shape, '#ffffff55');
  }
}

function ridge(level: number, roughness: number, random: Random) {
  const shape = new Path2D(`M0 ${ART.height}`);
  const phase = random(0, 2 * Math.PI);
  const span = random(60, 110);
  for (let x = 0; x <= ART.width; x += ART.width / 26) {
    const valley = Math.abs(Math.sin(phase + x / span)) - 0.6;
    shape.lineTo(x, level + roughness * (valley + random(-0.1, 0.1)));
  }
  shape.lineTo(ART.width, ART.height);
  return shape;
}

/** Fills `ART` from the origin. The caller clips it. */
export function drawLandscape(
  pen: Pen,
  realm: Realm,
  landmark: Landmark,
  leftOrRight: number,
  random: Random,
) {
  const offCentre = random(70, 140) * leftOrRight;
  drawSky(pen, realm, ART.width / 2 - offCentre, random);

  const horizon = random(215, 280);
  realm.ridges.forEach((color, index) => {
    const nearness = index / (realm.ridges.length - 1);
    const level = horizon + (GROUND - horizon) * nearness;
    fill(pen, ridge(level, 105 - 85 * nearness, random), color);
  });

  const size = random(0.95, 1.2);
  const nearest = realm.ridges[realm.ridges.length - 1];
  const glow = blend(pen.createRadialGradient(0, -170, 90, 0, -170, 215), [
    '#ffeab0',
    '#ffeab000',
  ]);
  pen.translate(ART.width / 2 + offCentre, GROUND);
  pen.scale(size, size);
  fill(pen, new Path2D(landmark.silhouette), nearest);
  fill(pen, new Path2D(landmark.lights), glow);
}
