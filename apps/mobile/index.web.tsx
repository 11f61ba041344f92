import './assets/fonts/web/slices.css';
import { createRoot } from 'react-dom/client';
import { App } from './src/App';
import { followOtherTabs, keepAppOffline } from './web/browser';

followOtherTabs();
keepAppOffline();

createRoot(document.getElementById('root')!).render(<App />);
