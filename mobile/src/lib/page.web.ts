// Tells the browser the app's language, for screen readers and spelling, and its colour, for the window's bars.
import { i18n } from './i18n';

const root = document.documentElement;

function showLanguage(): void {
  root.lang = i18n.language;
}

function showTheme(): void {
  const { backgroundColor } = getComputedStyle(root);
  document.querySelectorAll('meta[name="theme-color"]').forEach(meta => meta.setAttribute('content', backgroundColor));
}

showLanguage();
i18n.on('languageChanged', showLanguage);
new MutationObserver(showTheme).observe(root, { attributeFilter: ['class'] });
