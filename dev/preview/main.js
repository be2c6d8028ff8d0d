import './configurePlatform';
import {createRoot} from 'react-dom/client';
import {renderDesktop} from './renderDesktop';
import {renderPhone} from './renderPhone';

// Wider than any tablet in portrait.
const MIN_DESKTOP_WIDTH = 1000;

const root = createRoot(document.getElementById('root'));
if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  renderDesktop(root);
} else {
  renderPhone(root);
}
