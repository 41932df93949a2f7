import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import './panel.css';
import PreviewPage from './PreviewPage';

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <PreviewPage />
  </QueryClientProvider>,
);
