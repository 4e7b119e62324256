import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSetting } from '~/shared/db';
import { createFormat, FormatContext } from '~/shared/format';
import { useAppliedLanguage, useLanguage } from '~/shared/i18n';
import {
  TextScaleContext,
  textScaleOf,
  useAppliedTheme,
  useIsDark,
  usePalette,
} from '~/shared/theme';
import { showFailure } from '~/shared/ui';

/** Applies the chosen language, theme, text size and hiding of amounts to everything inside. */
export function Preferences({ children }: { children: ReactNode }) {
  useAppliedLanguage(useSetting('language'), showFailure);
  useAppliedTheme(useSetting('theme'));

  const language = useLanguage();
  const hidden = useSetting('amountsHidden');
  const format = useMemo(() => createFormat(language, hidden), [language, hidden]);

  const textSize = useSetting('textSize');
  const { width, fontScale } = useWindowDimensions();
  const textScale = useMemo(
    () => textScaleOf(textSize, { width, fontScale }),
    [textSize, width, fontScale]
  );

  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const { canvas } = usePalette();
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: canvas } }),
    [base, canvas]
  );

  return (
    <ThemeProvider value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <FormatContext value={format}>
        <TextScaleContext value={textScale}>{children}</TextScaleContext>
      </FormatContext>
    </ThemeProvider>
  );
}
