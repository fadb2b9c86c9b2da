// Starts the thread when the server runs from source. In dist/, its bundle has this name.
import('tsx/esm/api').then(({register}) => {
  register();
  return import('./downloadThread.ts');
});
