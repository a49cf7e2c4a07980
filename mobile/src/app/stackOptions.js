// iOS would otherwise go Back on any drag to the right, such as one on a map or a slider.
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
