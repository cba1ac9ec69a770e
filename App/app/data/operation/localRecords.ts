import type { Photo, Shipment } from '@stowshot/data';

type KnownOnceStored =
  | 'storagePath'
  | 'thumbUrl'
  | 'previewUrl'
  | 'originalUrl'
  | 'sha256'
  | 'width'
  | 'height'
  | 'receivedAt';

/** A photo as its taker knows it: the server's record, if there is one yet, with waiting changes laid over it. */
export type LocalPhoto = Omit<Photo, KnownOnceStored> &
  Partial<Pick<Photo, KnownOnceStored>>;

/** A shipment as this device knows it: the server's record, if there is one yet, with waiting changes laid over it. */
export interface LocalShipment extends Shipment {
  /** Present while the outbox holds anything for it. */
  waiting?: {
    photos: number;
    /** The status may already read "submitted", but the server has not said so: show it as waiting, not as done. */
    submit: boolean;
    needsAttention: boolean;
  };
}
