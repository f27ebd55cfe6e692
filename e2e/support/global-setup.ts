import { bundleServer } from '../../scripts/bundle-server';
import { installChromiumIfMissing } from '../../scripts/chromium';
import { exportWeb } from '../../scripts/export-web';

export default async function setUp() {
  installChromiumIfMissing();
  await bundleServer();
  exportWeb();
}
