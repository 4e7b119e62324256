import { QueryClientProvider } from '@tanstack/react-query';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { queryClient, watchPresence } from '~/shared/lib';
import { Launch } from '../Launch';
import { Navigation } from '../Navigation';

watchPresence();

/** In a wide window the app is a phone-width column. */
export function Shell() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <View className="flex-1 items-center bg-surface">
            <View className="w-full max-w-[480px] flex-1 overflow-hidden bg-canvas">
              <Launch>
                <Navigation />
              </Launch>
            </View>
          </View>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
