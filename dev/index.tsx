import './preview.css';

import {createRoot} from 'react-dom/client';

import {App} from '../App';
import {createWebServices} from './services/createWebServices';

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with id "root"');
}
createWebServices().then(services =>
  createRoot(rootElement).render(<App services={services} />),
);
