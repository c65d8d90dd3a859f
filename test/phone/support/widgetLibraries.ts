import { transformFileSync } from '@babel/core';
import { buildSync } from 'esbuild';
import * as fs from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createContext, runInContext } from 'node:vm';

/** The widget libraries' own JavaScript, on Node. Only what is written in Swift or Java is imitated. */

const require = createRequire(import.meta.url);
const folderOf = (name) => dirname(require.resolve(`${name}/package.json`));

function bundle(entry, options) {
  const settings = { bundle: true, write: false, jsx: 'automatic', tsconfigRaw: {} };
  return buildSync({ entryPoints: [entry], logLevel: 'error', ...settings, ...options })
    .outputFiles[0].text;
}

function evaluate(code, modules) {
  const module = { exports: {} };
  const find = (name) => modules[name] ?? {};
  new Function('module', 'exports', 'require', code)(module, module.exports, find);
  return module.exports;
}

/** A library with these modules in place of the ones that it imports. */
export function library(name, platform, modules) {
  const resolveExtensions = [`.${platform}.ts`, '.ts', '.tsx', '.js'];
  const options = { format: 'cjs', external: Object.keys(modules), resolveExtensions };
  return evaluate(bundle(`${folderOf(name)}/src/index.ts`, options), modules);
}

/** The layout as the app's build leaves it: a string. */
export function compiledIosLayout() {
  const { code } = transformFileSync(
    require.resolve('@crews/app/src/platform/widgets/iosLayout.tsx'),
    {
      presets: ['babel-preset-expo'],
      caller: { name: 'metro', platform: 'ios', engine: 'hermes' },
    },
  );
  return evaluate(code, {});
}

/** The extension's separate JavaScript world, put together as expo-widgets' Metro config does it. */
export function iosExtension() {
  const stub = (name) => `${folderOf('expo-widgets')}/bundle/${name}.ts`;
  const stubs = ['expo', 'expo-modules-core', 'react', 'react-native', 'react/jsx-runtime'];
  const modules = Object.fromEntries(
    stubs.map((name) => [
      name,
      evaluate(bundle(stub(`${basename(name)}-stub`), { format: 'cjs' }), {}),
    ]),
  );
  const external = [...stubs, 'react-native-worklets', 'react-native-reanimated'];
  const world = createContext({ require: (name) => modules[name] ?? {} });
  runInContext(bundle(stub('index'), { external }), world);
  delete world.require;
  return (action, layout, props, environment) => {
    world.__expoWidgetLayout = runInContext(`(${layout})`, world);
    runInContext(`Date.now = () => ${Date.now()}`, world);
    return world[`__expoWidget${action}`](props, environment);
  };
}

export async function skia() {
  globalThis.CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
  const part = (name) => require(`@shopify/react-native-skia/lib/commonjs/skia/${name}`);
  return { ...part('types'), Skia: part('web').JsiSkApi(globalThis.CanvasKit) };
}

class Path {
  constructor(parent, ...names) {
    this.path = join(fileURLToPath(parent.uri ?? parent), ...names);
    this.uri = pathToFileURL(this.path).href;
    this.name = basename(this.path);
  }
}

class File extends Path {
  get exists() {
    return fs.existsSync(this.path);
  }
  create = () => fs.writeFileSync(this.path, '');
  write = (content, options) => fs.writeFileSync(this.path, content, options);
  bytesSync = () => fs.readFileSync(this.path);
  rename = (name) => fs.renameSync(this.path, join(dirname(this.path), name));
  delete = () => fs.rmSync(this.path);
}

class Directory extends Path {
  create = () => fs.mkdirSync(this.path, { recursive: true });
  list = () => fs.readdirSync(this.path).map((name) => new File(this, name));
}

export const fileSystem = { File, Directory };
