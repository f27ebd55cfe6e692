// All that Home does not need. On the web this file starts a bundle of its own, so nothing but useLater may import it.
export { DialogHost } from '@/components/DialogHost';
export { Background } from './Background';
export { screens } from './navigation/screens';
