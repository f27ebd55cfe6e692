import { bundleServer } from '../../scripts/bundle-server';
import { installChromiumIfMissing } from '../../scripts/test-programs';
import { exportWeb } from '../../scripts/export-web';

export default async function setUp() {
  installChromiumIfMissing();
  await bundleServer();
  exportWeb();
}
