interface DebouncedFlagOptions {
  raiseDelayMs: number;
  clearDelayMs: number;
  onChange: (isRaised: boolean) => void;
}

interface DebouncedFlag {
  getCondition: () => boolean;
  setCondition: (condition: boolean) => void;
  /** Cancels a pending change and clears the flag. */
  resetFlag: () => void;
}

/** Creates a flag that follows a condition once the condition has been constant for a delay. */
export function createDebouncedFlag(options: DebouncedFlagOptions): DebouncedFlag {
  const { raiseDelayMs, clearDelayMs, onChange } = options;
  let lastCondition = false;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  return {
    getCondition: () => lastCondition,
    setCondition(condition) {
      if (condition === lastCondition) {
        return;
      }
      lastCondition = condition;
      clearTimeout(timeout);
      timeout = setTimeout(() => onChange(condition), condition ? raiseDelayMs : clearDelayMs);
    },
    resetFlag() {
      lastCondition = false;
      clearTimeout(timeout);
      onChange(false);
    },
  };
}
