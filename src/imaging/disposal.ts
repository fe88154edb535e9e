interface SkiaObject {
  dispose(): void;
}

/** Registers a Skia object for disposal at the end of the scope, and returns it. */
export type Track = <Tracked extends SkiaObject>(object: Tracked) => Tracked;

function createScope() {
  const objects: SkiaObject[] = [];
  const track: Track = (object) => {
    objects.unshift(object);
    return object;
  };
  return { track, disposeAll: () => objects.forEach((object) => object.dispose()) };
}

/** Runs `action`, then disposes of the objects it tracked, in reverse order, even if it throws. */
export function runWithDisposal<Result>(action: (track: Track) => Result): Result {
  const { track, disposeAll } = createScope();
  try {
    return action(track);
  } finally {
    disposeAll();
  }
}

/** `runWithDisposal` for an `action` that awaits. */
export async function runWithDisposalAsync<Result>(
  action: (track: Track) => Promise<Result>,
): Promise<Result> {
  const { track, disposeAll } = createScope();
  try {
    return await action(track);
  } finally {
    disposeAll();
  }
}
