import { createNavigationContainerRef } from '@react-navigation/native';

/** The signed-in navigator, for code outside a screen. It is ready whenever a Companion is mounted. */
export const navigationRef = createNavigationContainerRef();
