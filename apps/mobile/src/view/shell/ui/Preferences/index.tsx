import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useSetting } from '~/shared/db';
import { createFormat, FormatContext } from '~/shared/format';
import { useAppliedLanguage, useLanguage } from '~/shared/i18n';
import { useAppliedTheme, useIsDark, usePalette } from '~/shared/theme';

/** Applies the chosen language, theme and hiding of amounts to everything inside. */
export function Preferences({ children }: { children: ReactNode }) {
  useAppliedLanguage(useSetting('language'));
  useAppliedTheme(useSetting('theme'));

  const language = useLanguage();
  const hidden = useSetting('amountsHidden');
  const format = useMemo(() => createFormat(language, hidden), [language, hidden]);

  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const { canvas } = usePalette();
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: canvas } }),
    [base, canvas]
  );

  return (
    <ThemeProvider value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <FormatContext value={format}>{children}</FormatContext>
    </ThemeProvider>
  );
}
