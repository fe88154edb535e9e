// After load, so that caching the engines does not compete with the first screen.
window.addEventListener('load', () => navigator.serviceWorker.register('/serviceWorker.js'));
