/** The browser entry point. It hands the app stand-ins for the phone's services. */
import { AppRegistry, TextInput } from 'react-native';

import { App } from '../../App';
import { createPreviewServices } from '../services/previewServices';
import { connectAppLinks } from './appLinks';

// The bottom sheet calls this on blur, and react-native-web has it only under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State
  .currentlyFocusedField as never;

// Metro inlines the `native` branch of Platform.select here too, which gives the rows of
// react-native-sortables an opaque shadow beside their own drop-shadow filter.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>[style*="drop-shadow"] { box-shadow: none !important }</style>',
);

connectAppLinks();

const rootTag = document.getElementById('root')!;
const services = createPreviewServices(rootTag.dataset.apiUrl!);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent('Throughline', () => Root);
AppRegistry.runApplication('Throughline', { rootTag });
