import './covered-screens.css';

// The web build has no gestures, native sheets or keyboard to manage.
export { Fragment as NativeRoot, Fragment as SheetProvider } from 'react';
