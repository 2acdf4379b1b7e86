export interface Size {
  width: number;
  height: number;
}

/** A file on this device, measured upright. */
export interface Photo extends Size {
  uri: string;
}

/** In shares of a photo's width and height, from 0 to 1. */
export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface RemotePhoto {
  uri: string;
  headers: Record<string, string>;
}

export interface Photos {
  /** Null when the user cancels. */
  pickFromLibrary(): Promise<Photo | null>;
  /** Asks for camera access first, and throws an error fit to show when it is refused. */
  takeWithSystemCamera(): Promise<Photo | null>;
  /** The photo that was being picked when Android closed the app, if there is one. */
  recoverPick(): Promise<Photo | null>;
  turnClockwise(photo: Photo): Promise<Photo>;
  /** Crops, then shrinks to the upload limits, as a JPEG without location or other metadata. */
  prepare(photo: Photo, frame?: Frame): Promise<Photo>;
}

/** JPEGs that outlive the cache. Keep a photo's name, never its address, which can change. */
export interface PhotoFolder {
  keep(name: string, uri: string): Promise<void>;
  download(name: string, source: RemotePhoto): Promise<void>;
  uriOf(name: string): Promise<string | null>;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
  erase(): Promise<void>;
}
