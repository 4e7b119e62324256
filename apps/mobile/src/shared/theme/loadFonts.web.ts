import { once } from 'es-toolkit';
import { FONTS } from './fonts';

/** expo-font writes a style sheet anew for each font, and the browser then asks for all again. */
export const loadFonts = once(async () => {
  const faces = Object.entries(FONTS).map(([name, file]) => new FontFace(name, `url("${file}")`));
  for (const face of faces) document.fonts.add(face);
  await Promise.all(faces.map((face) => face.load()));
});
