import type { Settings } from '../config';
import type { PhotoStorage, ServerDeps } from '../ports';
import { apnsSender } from './apns';
import { appleSignIn } from './apple';
import { folderStorage } from './folder';
import { googleSignIn } from './google';
import { smtpMailer } from './smtp';

// The vendors' libraries are large, so each is loaded only where its settings are given.

export async function photoStorageOf({ s3, PHOTO_FOLDER }: Settings): Promise<PhotoStorage> {
  return s3 ? (await import('./s3')).s3Storage(s3) : folderStorage(PHOTO_FOLDER);
}

export async function adaptersOf(settings: Settings) {
  const { mail, apple, google, apns, fcm, appStore, play } = settings;
  return {
    mailer: mail && smtpMailer(mail),
    apple: apple && appleSignIn(apple),
    google: google && googleSignIn(google.GOOGLE_CLIENT_IDS),
    photoStorage: await photoStorageOf(settings),
    pushSenders: {
      ios: apns && apnsSender(apns),
      android: fcm && (await import('./fcm')).fcmSender(fcm.FCM_SERVICE_ACCOUNT),
    },
    stores: {
      ios: appStore && (await import('./appStore')).appStore(appStore),
      android: play && (await import('./googlePlay')).googlePlay(play),
    },
  } satisfies Partial<ServerDeps>;
}
