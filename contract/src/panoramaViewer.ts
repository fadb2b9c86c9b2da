import {z} from 'zod';

/** The viewer page. It exchanges the messages below with the app, as JSON. */
export const PANORAMA_VIEWER_PATH = '/panorama/viewer/';

/** Where the direction arrow lies in a panorama. All angles are in degrees. */
export interface PanoramaArrow {
  /** Clockwise from the centre of the image. The view starts facing it. */
  yaw: number;
  /** Negative below the horizon. */
  pitch: number;
  /** Clockwise on the ground; 0 points away from the camera. */
  rotation: number;
}

export interface PanoramaScene {
  imageUrl: string;
  arrow: PanoramaArrow;
}

/** From the app to the page. */
export type ViewerCommand =
  | ({type: 'show'} & PanoramaScene)
  | {type: 'preload'; imageUrl: string}
  | {type: 'turn'; degrees: number}
  | {type: 'face_arrow'}
  | {type: 'configure'; followsMotion: boolean; isAnimated: boolean};

/** From the page to the app. Commands sent before `ready` are lost. */
export const viewerEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ready')}),
  z.object({type: z.enum(['loaded', 'failed']), imageUrl: z.string()}),
]);
export type ViewerEvent = z.infer<typeof viewerEventSchema>;
