import { router } from 'expo-router';

/** A screen opened by a link or a reminder may have nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
