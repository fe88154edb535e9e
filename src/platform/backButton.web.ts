const listeners: (() => void)[] = [];

// Captured, because react-native-web's text inputs stop key events from bubbling.
window.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape') listeners.at(-1)?.();
  },
  { capture: true },
);

/** Handles the Escape key until the returned function is called. The newest listener wins. */
export function addBackButtonListener(listener: () => void): () => void {
  listeners.push(listener);
  return () => listeners.splice(listeners.indexOf(listener), 1);
}
