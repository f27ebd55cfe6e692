import type { Feature } from '../platform/feature';
import { postData } from './personal-data';
import { reportable } from './reportable';
import { postRoutes } from './routes';
import { addStarterPosts } from './starter-posts';

export const posts: Feature = {
  name: 'posts',
  setUp: addStarterPosts,
  routes: postRoutes,
  personalData: postData,
  reportable,
};
