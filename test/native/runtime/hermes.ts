import lacks from '../../../scripts/native/hermes-lacks.json';

const at = (path: string) => path.split('.').reduce((object, key) => object[key], globalThis);

/** Leaves the globals as a release build on a phone has them. The engine is still Node's. */
export function becomeHermes() {
  globalThis.__DEV__ = false;
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
  jest.requireActual('react-native/Libraries/Core/setUpNavigator');

  for (const name of lacks.globals) delete globalThis[name];
  for (const [owner, names] of Object.entries(lacks.statics))
    for (const name of names) delete at(owner)[name];
  for (const [owner, names] of Object.entries(lacks.methods))
    for (const name of names) delete at(owner).prototype[name];
}
