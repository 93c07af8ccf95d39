import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export function renderRoot(content: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error(`render ${location.pathname}: element #root is missing`);
  createRoot(container).render(content);
}
