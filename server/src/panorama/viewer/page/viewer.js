/** @import {PanoramaScene, ViewerCommand, ViewerEvent} from '@evenway/contract' */
import {loadImage} from './images.js';
import {watchDeviceTurns} from './motion.js';

const INITIAL_PITCH = -4;
const INITIAL_HORIZONTAL_FOV = 65;
const ANIMATION_MS = 300;

/** @type {Pannellum.Viewer | undefined} */
let viewer;
/** @type {PanoramaScene | undefined} */
let currentScene;
let settings = {followsMotion: false, isAnimated: false};

/** @param {ViewerEvent} event */
function sendEvent(event) {
  /** @type {Window & {ReactNativeWebView?: Pick<Window, 'postMessage'>}} */
  const {ReactNativeWebView, parent} = window;
  (ReactNativeWebView ?? parent).postMessage(JSON.stringify(event));
}

/** @param {PanoramaScene} scene */
function createViewer({imageUrl, arrow}) {
  document.body.style.setProperty('--rotation', `${arrow.rotation}deg`);
  return window.pannellum
    .viewer('panorama', {
      type: 'equirectangular',
      panorama: imageUrl,
      autoLoad: true,
      showControls: false,
      ignoreGPanoXMP: true,
      yaw: arrow.yaw,
      pitch: INITIAL_PITCH,
      hfov: INITIAL_HORIZONTAL_FOV,
      hotSpots: [
        {type: 'info', yaw: arrow.yaw, pitch: arrow.pitch, cssClass: 'arrow'},
      ],
    })
    .on('load', () => sendEvent({type: 'loaded', imageUrl}))
    .on('error', () => sendEvent({type: 'failed', imageUrl}));
}

/** @param {PanoramaScene} scene */
async function showScene(scene) {
  currentScene = scene;
  viewer?.destroy();
  viewer = undefined;
  try {
    await loadImage(scene.imageUrl);
    if (scene === currentScene) {
      viewer = createViewer(scene);
    }
  } catch {
    sendEvent({type: 'failed', imageUrl: scene.imageUrl});
  }
}

/** @param {ViewerCommand} command */
function runCommand(command) {
  const durationMs = settings.isAnimated ? ANIMATION_MS : 0;
  switch (command.type) {
    case 'show':
      showScene(command);
      break;
    case 'preload':
      // A failure is reported when the image is shown.
      loadImage(command.imageUrl).catch(() => {});
      break;
    case 'turn':
      viewer?.setYaw(viewer.getYaw() + command.degrees, durationMs);
      break;
    case 'face_arrow':
      viewer?.lookAt(
        INITIAL_PITCH,
        currentScene?.arrow.yaw,
        INITIAL_HORIZONTAL_FOV,
        durationMs,
      );
      break;
    case 'configure':
      settings = command;
      break;
  }
}

watchDeviceTurns(degrees => {
  if (settings.followsMotion && viewer?.isLoaded()) {
    viewer.setYaw(viewer.getYaw() + degrees, 0);
  }
});

window.addEventListener('message', ({origin, data}) => {
  // A message that the phone's web view injects has an empty origin.
  if (origin === '' || origin === location.origin) {
    runCommand(JSON.parse(data));
  }
});

sendEvent({type: 'ready'});
