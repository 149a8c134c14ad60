// `npm run icons` redraws the app icon, the notification icon and the splash.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {inProject, succeeds} from './project.js';

const NAVY = '#10375C';
const ORANGE = '#F2A154';

// A house with a tick cut out of it, centred on a 64-unit square.
const MARK =
  'M13,31 L32,14 L51,31 V50 H13 Z M22.2,37.8 L30.1,45.6 L42.8,31.7 L39.2,28.3 L29.9,38.4 L25.8,34.2 Z';

const RESOURCES = 'android/app/src/main/res';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const svg = (ground, viewBox = '0 0 64 64') =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${ground}<path d="${MARK}" fill="${ORANGE}" fill-rule="evenodd"/></svg>`;

const icon = (cornerRadius, pixels) =>
  sharp(
    Buffer.from(
      svg(`<rect width="64" height="64" rx="${cornerRadius}" fill="${NAVY}"/>`),
    ),
  ).resize(pixels);

const writeVector = (name, {dp, margin, color}) =>
  fs.writeFileSync(
    inProject(RESOURCES, `drawable/${name}.xml`),
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${64 + 2 * margin}" android:viewportHeight="${64 + 2 * margin}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${MARK}" />
    </group>
</vector>
`,
  );

// The App Store refuses an icon that has an alpha channel.
await icon(0, 1024)
  .removeAlpha()
  .toFile(
    inProject('ios/FieldService/Images.xcassets/AppIcon.appiconset/icon.png'),
  );

for (const [density, scale] of Object.entries(DENSITIES)) {
  const folder = inProject(RESOURCES, `mipmap-${density}`);
  await icon(14, 48 * scale).toFile(`${folder}/ic_launcher.png`);
  await icon(32, 48 * scale).toFile(`${folder}/ic_launcher_round.png`);
}
writeVector('ic_launcher_foreground', {dp: 108, margin: 18, color: ORANGE});
// Android keeps only the outline of a notification's icon.
writeVector('ic_notification', {dp: 24, margin: -10, color: '#FFFFFF'});

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'splash-'));
fs.writeFileSync(`${scratch}/logo.svg`, svg('', '12 12 40 40'));
const drawn = await succeeds(process.execPath, [
  'node_modules/react-native-bootsplash/cli.js',
  'generate',
  `${scratch}/logo.svg`,
  '--platforms=android,ios',
  `--background=${NAVY}`,
  `--assets-output=${scratch}/unused`,
]);
fs.rmSync(scratch, {recursive: true});
process.exitCode = drawn ? 0 : 1;
