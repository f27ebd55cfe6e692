import { bundleServer } from './bundle-server';
import { exportWeb } from './export-web';

await bundleServer();
exportWeb();
