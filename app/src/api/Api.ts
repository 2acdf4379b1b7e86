import type {
  ChangePasswordRequest,
  RebuildRequest,
  Receipt,
  User,
  VerifyRequest,
} from '@dewprint/core/api';
import type { Day } from '@dewprint/core/calendar';
import type { CoachSuggestion } from '@dewprint/core/records';
import type { ScanWithReport } from '@dewprint/core/report';
import type { SyncRequest, SyncResponse } from '@dewprint/core/sync';
import type { RemotePhoto } from '#app/services/photos.ts';
import type { ApiError } from './ApiError.ts';

export interface Credentials {
  token(): string | null;
  /** The server no longer accepts the current token, or its account is gone. */
  onRejected(error: ApiError): void;
}

export interface Transfer {
  signal?: AbortSignal;
  /** The share sent so far, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Photos are addresses of files on this device. */
export type ScanSource = { photos: string[] } | { labelText: string };

/** Every call rejects with an ApiError. */
export interface Api {
  auth: {
    mailSignUpCode(email: string): Promise<void>;
    mailSignInCode(email: string): Promise<void>;
    /** Both resolve to a session token. */
    signIn(email: string, password: string): Promise<string>;
    verify(request: VerifyRequest): Promise<string>;
    signOut(): Promise<void>;
  };
  account: {
    me(): Promise<User>;
    changePassword(request: ChangePasswordRequest): Promise<void>;
    exportAll(): Promise<unknown>;
    erase(): Promise<void>;
    verifyPurchase(receipt: Receipt): Promise<void>;
  };
  scans: {
    create(id: string, source: ScanSource, today: Day, transfer?: Transfer): Promise<void>;
    addPhotos(id: string, photos: string[], today: Day, transfer?: Transfer): Promise<void>;
    get(id: string, signal?: AbortSignal): Promise<ScanWithReport>;
    retry(id: string, today: Day): Promise<void>;
    cancel(id: string): Promise<void>;
    rebuild(id: string, request: RebuildRequest): Promise<ScanWithReport>;
    photoSource(id: string, index: number): RemotePhoto;
    thumbnailSource(id: string): RemotePhoto;
  };
  journalPhotos: {
    upload(entryId: string, photoId: string, uri: string): Promise<void>;
    source(entryId: string, photoId: string): RemotePhoto;
  };
  sync(request: SyncRequest): Promise<SyncResponse>;
  coach(today: Day): Promise<CoachSuggestion[]>;
  pageAddress(page: 'privacy' | 'terms'): string;
}
