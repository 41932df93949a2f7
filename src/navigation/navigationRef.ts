import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './types';

/** Navigates from outside a screen, as when a notification is pressed. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
