import { router } from 'expo-router';

export const openInHand = () => router.navigate('/ahead/in-hand');

export const addRegular = () => router.navigate('/ahead/regular');

export const editRegular = (id: string) =>
  router.navigate({ pathname: '/ahead/regular', params: { id } });
