interface AppEvent<Details> {
  /** Returns the function that stops listening. */
  listen(listener: (details: Details) => void): () => void;
  emit(details: Details): void;
}

function createEvent<Details = void>(): AppEvent<Details> {
  const listeners = new Set<(details: Details) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (details) => listeners.forEach((listener) => listener(details)),
  };
}

/** The listener saved an address on this device, and it is now at the top of the playlist. */
export const addressSaved = createEvent();

/** The listener deleted an article, and can still undo that. */
export const articleHidden = createEvent<{ articleId: string }>();

/** An article is gone for good: deleted here or elsewhere, or merged into the one it duplicated. */
export const articleRemoved = createEvent<{ articleId: string; mergedInto: string | null }>();
