import { dependencies } from '@crews/app/package.json';
import sdk from 'expo/bundledNativeModules.json';
import { readFileSync } from 'node:fs';
import { satisfies } from 'semver';
import { expect, test } from 'vitest';
import { linkedLibraries } from './libraries';

test("the libraries that are asked for, and those that are linked, are of the SDK's versions", () => {
  const linked = [...linkedLibraries('ios')].map(([name, folder]) => [
    name,
    JSON.parse(readFileSync(`${folder}/package.json`, 'utf8')).version,
  ]);
  const known = [...Object.entries(dependencies), ...linked].filter(([name]) => name in sdk);
  expect(known.map(([name]) => name)).toEqual(
    expect.arrayContaining(['react', 'expo-modules-core']),
  );

  const others = known.filter(([name, version]) => !satisfies(version, sdk[name]));
  expect(others.map(([name, version]) => `${name} is ${version}, not ${sdk[name]}`)).toEqual([]);
});
