import { requireNativeModule } from 'expo';

export const storeSnapshot = (json: string) =>
  requireNativeModule<{ show(json: string): Promise<void> }>('HomeWidgets').show(json);
