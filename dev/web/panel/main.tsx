import './panel.css';

import {createRoot} from 'react-dom/client';

import {loadFonts} from '../fonts';
import {PreviewPage} from './PreviewPage';

const rootElement = document.getElementById('root');
if (rootElement) {
  void loadFonts().then(() => createRoot(rootElement).render(<PreviewPage />));
}
