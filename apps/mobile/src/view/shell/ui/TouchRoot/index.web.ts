// In a browser, gestures and the keyboard need no provider.
export { Fragment as TouchRoot } from 'react';
