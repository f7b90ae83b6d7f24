const CLICK_DELAY_MS = 200;

let isSpent = false;
let release: ReturnType<typeof setTimeout> | undefined;

// Phones cancel a press when a gesture takes over. Browsers still send the click, so controls ask first.
export const gestureGuard = {
  touchBegan(): void {
    clearTimeout(release);
    isSpent = false;
  },
  gestureStarted(): void {
    isSpent = true;
  },
  gestureEnded(): void {
    release = setTimeout(gestureGuard.touchBegan, CLICK_DELAY_MS);
  },
  allowsTap: (): boolean => !isSpent,
};
