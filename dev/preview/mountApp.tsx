import { CommonActions } from '@react-navigation/native';
import { createRoot } from 'react-dom/client';
import App from '../../App';
import { i18n } from '../../src/i18n';
import { navigationRef } from '../../src/navigation/navigationRef';
import {
  browserAdapters,
  browserPointsStore,
} from '../adapters/browserAdapters';
import FakeStoreSheet from '../store/FakeStoreSheet';
import { setFontScale } from './fontScale';
import './phone.css';
import { SERVER_URL } from './serverUrl';
import SystemBars from './SystemBars';
import { addTouchTime } from './touchTime';

// The `lang` attribute selects the Japanese glyph shapes and line-breaking rules.
i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

window.addEventListener('click', addTouchTime, { capture: true });

// The screenshot harness changes the language and the text size without leaving the current screen.
window.addEventListener('preview:language', event => {
  i18n.changeLanguage((event as CustomEvent<string>).detail);
});
window.addEventListener('preview:font-scale', event => {
  setFontScale((event as CustomEvent<number>).detail);
});
// It also opens screens whose links appear only once their data has loaded.
window.addEventListener('preview:route', event => {
  navigationRef.dispatch(
    CommonActions.navigate((event as CustomEvent<string>).detail),
  );
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <App serverUrl={SERVER_URL} adapters={browserAdapters} />
    <FakeStoreSheet store={browserPointsStore} />
    <SystemBars />
  </>,
);
