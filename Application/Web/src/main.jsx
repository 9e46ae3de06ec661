import './styles/theme.css';
import './styles/base.css';
import './styles/controls.css';
import './tools/i18n.js';
import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';
import App from './App.jsx';

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
