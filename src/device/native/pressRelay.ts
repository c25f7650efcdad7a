type PressListener = (id: string) => void;

export interface PressRelay {
  reportPress(id: string): void;
  /** Android can report one press both as an event and as the launch. */
  reportLaunchPress(id: string): void;
  subscribe(listener: PressListener): () => void;
}

/** Keeps the latest notification press until a listener subscribes. */
export function createPressRelay(): PressRelay {
  const listeners = new Set<PressListener>();
  const reportedIds = new Set<string>();
  let pendingId: string | null = null;

  function deliverPendingPress() {
    const id = pendingId;
    if (id !== null && listeners.size > 0) {
      pendingId = null;
      listeners.forEach(listener => listener(id));
    }
  }

  function reportPress(id: string) {
    reportedIds.add(id);
    pendingId = id;
    deliverPendingPress();
  }

  return {
    reportPress,

    reportLaunchPress(id) {
      if (!reportedIds.has(id)) {
        reportPress(id);
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      deliverPendingPress();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
