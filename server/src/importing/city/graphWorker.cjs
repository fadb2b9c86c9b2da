// Starts the thread when the importer runs from source. In dist/, its bundle has this name.
import('tsx/esm/api').then(({register}) => {
  register();
  return import('./graphThread.ts');
});
