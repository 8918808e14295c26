// Renders assets/icon.svg into every icon and launch logo of the three apps.

import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const IOS_ASSETS = 'ios/Cardstill/Images.xcassets';
const IOS_ICON_POINTS = [20, 29, 40, 60];
const IOS_SCALES = [2, 3];
const ANDROID_RES = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_LOGO_POINTS = 96;

const square = fs.readFileSync('assets/icon.svg', 'utf8');
const rounded = square.replace('id="ground"', 'id="ground" rx="16"');
// An adaptive icon's layer is 108 wide, and launchers show the middle 72.
const foreground = square
  .replace('id="ground"', 'id="ground" display="none"')
  .replace('viewBox="0 0 72 72"', 'viewBox="-18 -18 108 108"');

function draw(svg: string, pixels: number) {
  return sharp(Buffer.from(svg)).resize(pixels);
}

function iosImages() {
  // The App Store refuses an icon that has an alpha channel.
  const icon = (name: string, pixels: number) => ({
    file: `${IOS_ASSETS}/AppIcon.appiconset/icon-${name}.png`,
    image: draw(square, pixels).removeAlpha(),
  });
  return [
    icon('1024', 1024),
    ...IOS_SCALES.flatMap(scale => [
      ...IOS_ICON_POINTS.map(side => icon(`${side}@${scale}x`, side * scale)),
      {
        file: `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`,
        image: draw(rounded, LAUNCH_LOGO_POINTS * scale),
      },
    ]),
  ];
}

function androidImages() {
  return [
    {file: 'assets/play-store-icon.png', image: draw(square, 512)},
    ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => [
      {
        file: `${ANDROID_RES}/mipmap-${density}/ic_launcher.png`,
        image: draw(rounded, 48 * scale),
      },
      {
        file: `${ANDROID_RES}/mipmap-${density}/ic_launcher_foreground.png`,
        image: draw(foreground, 108 * scale),
      },
      {
        file: `${ANDROID_RES}/drawable-${density}/launch_logo.png`,
        image: draw(rounded, LAUNCH_LOGO_POINTS * scale),
      },
    ]),
  ];
}

async function writeIcons() {
  fs.writeFileSync('web/public/icon.svg', rounded);
  for (const {file, image} of [...iosImages(), ...androidImages()]) {
    fs.mkdirSync(path.dirname(file), {recursive: true});
    await image.toFile(file);
  }
}

writeIcons();
