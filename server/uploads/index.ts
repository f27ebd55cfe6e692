import multipart from '@fastify/multipart';
import type { Feature } from '../platform/feature';
import { discardSweep } from './discard-uploads';
import { uploadData } from './personal-data';
import { MULTIPART_LIMITS } from './receive-file';
import { scratchSweep } from './scratch';
import { serveMedia } from './serve-media';
import { storeUpload } from './store-upload';

export const uploads: Feature = {
  name: 'uploads',
  routes(routes) {
    routes.apart((scoped) => {
      scoped.app.register(multipart, { limits: MULTIPART_LIMITS });
      scoped.write('POST /uploads', storeUpload);
    });
    serveMedia(routes);
  },
  sweeps: [discardSweep, scratchSweep],
  personalData: uploadData,
};
