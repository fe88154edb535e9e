export interface Progress {
  completed: number;
  total: number;
}

/** Accepted by every long-running operation. */
export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}
