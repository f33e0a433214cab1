// Entry point of index.html: the phone frame and the control panel.

import '@fontsource-variable/inter';
import { createRoot } from 'react-dom/client';
import './panel.css';
import { PreviewPage } from './PreviewPage';

createRoot(document.getElementById('root')!).render(<PreviewPage />);
