export interface Listeners<Event> {
  /** Returns a function that removes `listener`. */
  addListener(listener: (event: Event) => void): () => void;
  emitEvent(event: Event): void;
}

export function createListeners<Event>(): Listeners<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent: event => listeners.forEach(listener => listener(event)),
  };
}
