import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LanguageProvider } from '~/shared/i18n';
import { queryClient, watchPresence } from '~/shared/lib';
import { Launch } from '../Launch';
import { Navigation } from '../Navigation';
import { TouchRoot } from '../TouchRoot';

watchPresence();

/** In a wide window the app is a phone-width column. */
export function Shell({ background }: { background: ReactNode }) {
  return (
    <TouchRoot>
      <QueryClientProvider client={queryClient}>
        <View className="flex-1 items-center bg-surface">
          <View className="w-full max-w-[480px] flex-1 overflow-hidden bg-canvas">
            <LanguageProvider>
              <Launch>
                <Navigation background={background} />
              </Launch>
            </LanguageProvider>
          </View>
        </View>
      </QueryClientProvider>
    </TouchRoot>
  );
}
