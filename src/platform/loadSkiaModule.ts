/** Imports a module that uses Skia. Skia is linked into the phone app, so it needs no setup. */
export function loadSkiaModule<Module>(importModule: () => Promise<Module>): Promise<Module> {
  return importModule();
}
