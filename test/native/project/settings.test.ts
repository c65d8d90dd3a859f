import { readSettings } from '@crews/app/config/settings';
import { EXAMPLE_SETTINGS } from '@crews/dev/scripts/exampleSettings';
import { folderOf } from '@crews/dev/scripts/expo';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { prebuild } from './prebuild';

test('with .env.example left blank there is no project, and each missing setting is named', async () => {
  const blank = parseEnv(readFileSync(`${folderOf('app')}.env.example`, 'utf8'));
  const { message } = await prebuild('all', blank, onTestFinished).catch((error) => error);
  expect([...new Set(message.match(/\w+(?= is not set)/g))]).toEqual([
    'SERVER_URL',
    'APPLE_BUNDLE_ID',
    'ANDROID_PACKAGE',
    'GOOGLE_WEB_CLIENT_ID',
    'GOOGLE_IOS_CLIENT_ID',
    'GOOGLE_SERVICES_FILE',
  ]);
});

test.each([
  ['SERVER_URL', 'http://crews.example'],
  ['SERVER_URL', 'https://crews.example/'],
  ['SERVER_URL', 'https://crews.example/api'],
  ['APPLE_BUNDLE_ID', 'example.crews_app'],
  ['ANDROID_PACKAGE', 'example.crews-app'],
  ['GOOGLE_IOS_CLIENT_ID', 'com.googleusercontent.apps.1-ios'],
  ['BUILD_NUMBER', '1.2'],
])('%s cannot be %s', (name, value) => {
  expect(() => readSettings({ ...EXAMPLE_SETTINGS, [name]: value })).toThrow(`${name} must be`);
});
