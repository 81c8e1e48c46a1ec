/** The browser entry point. It hands the app stand-ins for the phone's services. */
import { AppRegistry, TextInput } from 'react-native';

import { App } from '../../App';
import { createPreviewServices } from '../services/previewServices';
import { connectAppLinks } from './appLinks';
import { applyBrowserFontScale } from './fontScale';

// The bottom sheet calls this on blur, and react-native-web has it only under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State
  .currentlyFocusedField as never;

// A browser scrolls even a view with hidden overflow to show a focused field. A phone does not.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (
      target instanceof HTMLDivElement &&
      getComputedStyle(target).overflowY === 'hidden'
    ) {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);

applyBrowserFontScale();
connectAppLinks();

const rootTag = document.getElementById('root')!;
const services = createPreviewServices(rootTag.dataset.apiUrl!);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent('Throughline', () => Root);
AppRegistry.runApplication('Throughline', { rootTag });
