import type { PhoneOptions } from './createPhoneRunner';
import type { Phone } from './Phone';

/** Saves the current screen as `name`, in light and in dark. */
export type Capture = (name: string) => Promise<void>;

/** A walk through part of the app. Each scene starts on a new phone. */
export interface Scene extends Omit<PhoneOptions, 'viewport' | 'colorScheme'> {
  name: string;
  run(phone: Phone, capture: Capture): Promise<void>;
}
