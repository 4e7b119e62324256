import { loadAsync } from 'expo-font';
import { FONTS } from './fonts';

export const loadFonts = () => loadAsync(FONTS);
