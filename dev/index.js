import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import App from '../src/App';
import { shouldShowDesktopFrame, showDesktopFrame } from './desktopFrame';
import { setFontScale } from './fontScale';
import { enableLiveReload } from './liveReload';
import { seedCollection } from './sampleData/seedCollection';
import { createBrowserServices } from './services';

/** On a phone, tapping a button leaves the focused input focused. A browser would blur it. */
function preserveInputFocus(event) {
  if (event.target.closest('[role="button"], [role="combobox"]')) {
    event.preventDefault();
  }
}

async function startApp(rootTag, options) {
  if (options.seed) {
    await seedCollection(options.seed);
  }
  if (options.fontScale) {
    setFontScale(Number(options.fontScale));
  }
  const services = await createBrowserServices(options);
  document.addEventListener('mousedown', preserveInputFocus);
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, { rootTag, initialProps: { services } });
}

const rootElement = document.getElementById('root');
const previewOptions = Object.fromEntries(new URLSearchParams(location.search));

enableLiveReload(document.currentScript.src);
if (shouldShowDesktopFrame()) {
  showDesktopFrame(rootElement, previewOptions);
} else {
  startApp(rootElement, previewOptions);
}
