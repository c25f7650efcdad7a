import type { Services } from '../device/services';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
