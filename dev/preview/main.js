import './configurePlatform';
import {createRoot} from 'react-dom/client';
import {renderDesk} from './renderDesk';
import {renderPhone} from './renderPhone';

// Wider than any tablet in portrait.
const MIN_DESK_WIDTH = 1000;

const root = createRoot(document.getElementById('root'));
if (window.innerWidth >= MIN_DESK_WIDTH) {
  renderDesk(root);
} else {
  renderPhone(root);
}
