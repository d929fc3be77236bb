import { createRoot } from 'react-dom/client';
import App from '../App';
import { releaseAllVideos } from '../src/operations/deleteAllData';
import { systemClock } from '../src/utils/Clock';
import { uuidGenerator } from '../src/utils/IdGenerator';
import Controls from './preview/Controls';
import OutputFiles from './preview/OutputFiles';
import PhoneFrame from './preview/PhoneFrame';
import './preview/preview.css';
import './preview/textInputPolyfill';
import VideoPicker from './preview/VideoPicker';
import { loadSampleData } from './sampleData/loadSampleData';
import { createDevServices } from './services/createDevServices';
import { PreviewState } from './services/PreviewState';
import { createSimulatedWatch } from './watch/createSimulatedWatch';
import WatchSimulator from './watch/WatchSimulator';

const sizeParameter = new URLSearchParams(location.search).get('size');
const [width = 390, height = 844] = sizeParameter?.split('x').map(Number) ?? [];

const previewState = new PreviewState();
const watch = createSimulatedWatch({
  clock: systemClock,
  idGenerator: uuidGenerator,
  storage: localStorage,
});
const services = await createDevServices(previewState, watch.link);

createRoot(document.getElementById('root') as HTMLElement).render(
  <main className="preview">
    <PhoneFrame width={width} height={height}>
      <App services={services} />
      <VideoPicker previewState={previewState} />
    </PhoneFrame>
    <aside className="sidebar">
      <WatchSimulator watch={watch} clock={systemClock} />
      <Controls
        previewState={previewState}
        onLoadSampleData={() => loadSampleData(services)}
        onDeletePickedVideos={() => releaseAllVideos(services.videoLibrary)}
        onWatchStatusChange={status => watch.link.setStatus(status)}
      />
      <OutputFiles previewState={previewState} />
    </aside>
  </main>,
);
