import type { Display } from '../../device/display';
import { createTaskQueue } from '../createTaskQueue';

const MAX_BRIGHTNESS = 1;

// Changes run in order, so that the raised level is never saved as the owner's.
function createBrightnessController(display: Display) {
  const enqueue = createTaskQueue();
  let requestCount = 0;
  let savedLevel: number | null = null;

  async function applyRequests() {
    if (requestCount > 0) {
      savedLevel ??= await display.getBrightness();
      await display.setBrightness(MAX_BRIGHTNESS);
    } else if (savedLevel !== null) {
      await display.setBrightness(savedLevel);
      savedLevel = null;
    }
  }

  return {
    addRequests(count: number) {
      requestCount += count;
      // The barcode is still usable when the system refuses the change.
      void Promise.allSettled([enqueue(applyRequests)]);
    },
  };
}

const controllers = new WeakMap<
  Display,
  ReturnType<typeof createBrightnessController>
>();

/**
 * Sets the maximum brightness, and returns the function that ends the request.
 * The owner's level returns when the last overlapping request ends.
 */
export function raiseBrightness(display: Display): () => void {
  const controller =
    controllers.get(display) ?? createBrightnessController(display);
  controllers.set(display, controller);
  controller.addRequests(1);
  return () => controller.addRequests(-1);
}
