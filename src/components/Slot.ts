import { createContext, use, type ReactNode } from 'react';

/**
 * Passes content to the Slot inside a memoized component. Passed as children, content that changes
 * on each keystroke would render every view around it again.
 */
export const SlotContext = createContext<ReactNode>(null);

export function Slot(): ReactNode {
  return use(SlotContext);
}
