import { createRoot } from 'react-dom/client';
import App from '../../App';
import { i18n } from '../../src/i18n';
import {
  browserAdapters,
  browserPointsStore,
} from '../adapters/browserAdapters';
import FakeStoreSheet from '../store/FakeStoreSheet';
import { setFontScale } from './fontScale';
import './phone.css';
import { SERVER_URL } from './serverUrl';
import SystemBars from './SystemBars';

// The `lang` attribute selects the Japanese glyph shapes and line-breaking rules.
i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

// The screenshot harness changes the language and the text size without leaving the current screen.
window.addEventListener('preview:language', event => {
  i18n.changeLanguage((event as CustomEvent<string>).detail);
});
window.addEventListener('preview:font-scale', event => {
  setFontScale((event as CustomEvent<number>).detail);
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <App serverUrl={SERVER_URL} adapters={browserAdapters} />
    <FakeStoreSheet store={browserPointsStore} />
    <SystemBars />
  </>,
);
