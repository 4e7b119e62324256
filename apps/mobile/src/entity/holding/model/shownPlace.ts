import { create } from 'zustand';

/** The one place whose holdings Portfolio lists, until the app is closed. */
export const useShownPlace = create<{ place?: string }>(() => ({}));

export const showPlace = (place: string) => useShownPlace.setState({ place });
