import { useColorScheme } from 'nativewind';
import { DARK, LIGHT } from './palette';

export const useIsDark = () => useColorScheme().colorScheme === 'dark';

/** Colours for what takes no class: icons, charts and native controls. */
export const usePalette = () => (useIsDark() ? DARK : LIGHT);
