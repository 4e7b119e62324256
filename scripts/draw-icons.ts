// Redraws the wordmark, and every icon from assets/mark.svg.
import sharp from 'sharp';

const ASSETS = 'apps/mobile/assets';

function mark(size: number, margin = 0) {
  return sharp(`${ASSETS}/mark.svg`, { density: 600 })
    .resize(size - 2 * margin)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: '#0000' });
}

/** Android draws only a notification icon's shape, so the mark's white lines become holes. */
async function silhouette(size: number) {
  const onWhite = await mark(size).flatten({ background: '#fff' }).threshold(235).png().toBuffer();
  const shape = await sharp(onWhite).negate().toColourspace('b-w').png().toBuffer();
  return sharp({
    create: { width: size, height: size, channels: 3, background: '#fff' },
  }).joinChannel(shape);
}

const icons = {
  icon: sharp(await mark(1024, 170).toBuffer()).flatten({ background: '#F4F9E8' }),
  'adaptive-icon': mark(1024, 260),
  'notification-icon': await silhouette(96),
  favicon: mark(64),
  mark: mark(600),
  wordmark: sharp({
    text: {
      text: '<span letter_spacing="-3000"><span color="#729C17">kese</span><span color="#F6AC01">dar</span></span>',
      font: 'Nunito Black 24',
      fontfile: 'node_modules/@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf',
      dpi: 400,
      rgba: true,
    },
  }),
};
for (const [name, image] of Object.entries(icons)) await image.toFile(`${ASSETS}/${name}.png`);
for (const size of [192, 512])
  await sharp(`${ASSETS}/icon.png`).resize(size).toFile(`apps/mobile/public/icon-${size}.png`);
