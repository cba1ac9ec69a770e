// The page that a link opens. It is an entry point of its own, without React Native, so that a visitor loads
// none of the app: no store, sync, service worker or recognition.

import '../page/fonts';
import './styles/page.css';
import './styles/summary.css';
import './styles/gallery.css';

import { createRoot } from 'react-dom/client';

import { matchLanguage } from '@stowshot/data';

import { loadShared } from './loadShared';
import { SharedPage } from './SharedPage';
import { speak } from './speak';
import { TOKENS_CSS } from './styles/tokens';

const root = document.getElementById('root');
if (!root) throw new Error('The page has no element with the id "root"');

const started = speak(matchLanguage(navigator.languages));
const loading = loadShared(location.pathname, started);
void started.then(() =>
  createRoot(root).render(
    <>
      <style>{TOKENS_CSS}</style>
      <SharedPage loading={loading} />
    </>,
  ),
);
