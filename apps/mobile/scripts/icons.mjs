// Draws every app icon from assets/brand/mark.svg. The results are committed: run it only after changing the mark.
import { Buffer } from 'node:buffer';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const GREEN = '#0F7048';
const RES = 'android/app/src/main/res';
const LAUNCHER_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const mark = / d="([^"]+)"/.exec(readFileSync('assets/brand/mark.svg', 'utf8'))[1];

function write(file, content) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}

const tile = corner =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-14 -14 92 92"><rect x="-14" y="-14" width="92" height="92" rx="${corner}" fill="${GREEN}"/><path fill="#FFFFFF" d="${mark}"/></svg>\n`;

const raster = (corner, size) =>
  sharp(Buffer.from(tile(corner)), { density: 900 })
    .resize(size)
    .png();

const vector = (dp, margin) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${64 + 2 * margin}" android:viewportHeight="${64 + 2 * margin}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path android:fillColor="#FFFFFF" android:pathData="${mark}" />
    </group>
</vector>
`;

write('assets/brand/icon.svg', tile(20));
write(`${RES}/drawable/ic_launcher_foreground.xml`, vector(108, 40));
write(`${RES}/drawable/ic_reminder.xml`, vector(24, 0));
for (const [density, size] of Object.entries(LAUNCHER_SIZES)) {
  write(`${RES}/mipmap-${density}/ic_launcher.png`, await raster(20, size).toBuffer());
  write(`${RES}/mipmap-${density}/ic_launcher_round.png`, await raster(46, size).toBuffer());
}
// The App Store refuses an icon with an alpha channel.
write('ios/JlptReading/Images.xcassets/AppIcon.appiconset/icon.png', await raster(0, 1024).removeAlpha().toBuffer());
