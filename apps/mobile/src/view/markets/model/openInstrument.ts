import { router } from 'expo-router';

export const openInstrument = (id: string) =>
  router.navigate({ pathname: '/instrument/[id]', params: { id } });
