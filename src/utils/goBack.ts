import { router } from 'expo-router';
import { ROUTES } from '../constants/routes';

/** A screen that a link opened has nothing under it, so it leads to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(ROUTES.home);
}
