import { UserFacingError } from '@/core/errors';
import { messages } from '@/i18n';

/** A page cannot open the browser's settings, so the error says where they are. */
export async function openCameraSettings(): Promise<void> {
  throw new UserFacingError(messages.capture.browserSettings);
}

export function addCameraGrantListener(listener: () => void): () => void {
  const controller = new AbortController();
  navigator.permissions.query({ name: 'camera' }).then(
    (status) =>
      status.addEventListener('change', () => status.state === 'granted' && listener(), {
        signal: controller.signal,
      }),
    // Browsers that do not expose this permission leave it to the Retry button.
    () => undefined,
  );
  return () => controller.abort();
}
