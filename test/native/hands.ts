import { app } from './app';
import { networkState, radio } from './system/network';

type Name = string | RegExp;

export const eventually = (check) => app.testing.waitFor(check);
export const find = (role: string, name: Name) =>
  app.testing.screen.findByRole(role, { name, disabled: false });
export const shown = (text: Name) => app.testing.screen.findByText(text);

export const nativeViews = (property: string) =>
  app.testing.screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props[property],
  );

const theOne = (among) =>
  eventually(() => {
    expect(among().length).toBe(1);
    return among()[0];
  });

/** The native view that has this property, such as the camera's. */
export const nativeView = (property: string) => theOne(() => nativeViews(property));

export const field = (label: string) =>
  theOne(() =>
    app.testing.screen.getAllByLabelText(label).filter(({ type }) => type === 'TextInput'),
  );

/** A phone silently ignores a class that reaches a native view, and a colour that it can't read. */
function expectStylesToWork() {
  const { processColor } = jest.requireActual('react-native');
  const unread = nativeViews('style')
    .flatMap((view) => Object.entries(styleOf(view)))
    .filter(([name, value]) => /color$/i.test(name) && value && processColor(value) == null);
  expect([...unread, ...nativeViews('className').map(({ props }) => props.className)]).toEqual([]);
}

export async function press(name: Name, role = 'button') {
  const target = await find(role, name);
  expectStylesToWork();
  await app.testing.userEvent.press(target);
}

export const type = async (label: string, text: string) =>
  app.testing.userEvent.paste(await field(label), text);

export function setOnline(on: boolean) {
  radio.on = on;
  app.emit('netInfo.networkStatusDidChange', networkState());
}

/** Android's back button, or on an iPhone the one on the screen. */
export const goBack = (button = 'Back') =>
  host.platform === 'android'
    ? app.testing.act(async () => app.emit('hardwareBackPress'))
    : press(button);

/** Draws on the open pad, by the events that the native gesture handler sends. */
export async function scrawl() {
  const { State } = jest.requireActual('react-native-gesture-handler');
  const pad = await app.testing.screen.findByLabelText('Signature pad');
  app.testing.fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 350, height: 400 } } });
  const { handlerTag } = app.testing.screen.UNSAFE_root.find(({ props }) => props.gesture).props
    .gesture;
  const touch = (event, details) =>
    app.testing.act(async () => app.emit(event, { handlerTag, x: 30, y: 260, ...details }));

  await touch('onGestureHandlerStateChange', { oldState: State.UNDETERMINED, state: State.BEGAN });
  await touch('onGestureHandlerStateChange', { oldState: State.BEGAN, state: State.ACTIVE });
  for (const [step, y] of [170, 280, 200, 270].entries())
    await touch('onGestureHandlerEvent', { state: State.ACTIVE, x: 70 + step * 40, y });
  await touch('onGestureHandlerStateChange', { oldState: State.ACTIVE, state: State.END });
}

export const expectOnServer = (sql: string, rows: object[]) =>
  eventually(async () => expect(JSON.parse(await host.site.rows(sql))).toEqual(rows));

export const styleOf = ({ props }) =>
  jest.requireActual('react-native').StyleSheet.flatten(props.style);
