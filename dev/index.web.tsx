import { createRoot } from 'react-dom/client';
import { ControlPanel } from './preview/ControlPanel';
import { parseControls } from './preview/controls';
import { startApp } from './preview/startApp';

/** Narrower windows show the app alone, as does `?frame=off`. */
const MIN_PANEL_WIDTH = 900;

const query = new URLSearchParams(window.location.search);
const controls = parseControls(query);
const container = document.getElementById('root');
if (container === null) {
  throw new Error('index.html has no element with id root');
}

if (window.innerWidth >= MIN_PANEL_WIDTH && query.get('frame') !== 'off') {
  createRoot(container).render(<ControlPanel initialControls={controls} />);
} else {
  startApp(container, controls);
}
