import { app, launch, launchWithoutScreens } from './app';
import {
  eventually,
  expectOnServer,
  field,
  find,
  goBack,
  nativeView,
  nativeViews,
  press,
  scrawl,
  setOnline,
  shown,
  styleOf,
  type,
} from './hands';
import { readFile, temporaryFiles } from './system/files';
import { system } from './system/modules';
import { radio, SERVER } from './system/network';
import { photoModules, savedJpegs } from './system/photos';

// One phone's day. Each test starts on the Capture tab, where the one before it ended.

const { login, drawing } = host.site;
const onAndroid = host.platform === 'android';
const SUCCESS = 1;
const INK = expect.stringMatching(/^hsl\(222\.\d+, 47.4%, 11.2%\)$/);
const UPLOADED =
  'select kind, count(*)::int from media where remote_key is not null group by 1 order by 1';

async function runBackgroundTask() {
  system.taskFinished.mockClear();
  app.emit('TaskManager.executeTask', { executionInfo: { taskName: 'sync', eventId: 'wake' } });
  await eventually(() => expect(system.taskFinished).toHaveBeenCalled());
  expect(system.taskFinished.mock.calls).toEqual([['sync', { eventId: 'wake', result: SUCCESS }]]);
}

test('a new install asks for its server, refuses http://, and signs in', async () => {
  launch();
  await type('Server address', `http://${SERVER}`);
  await press('Connect');
  await shown(/https:/);
  expect(radio.requests).toEqual([]);

  await type('Server address', SERVER);
  await press('Connect');
  await type('Email', login.email);
  await type('Password', login.password);
  await press('Sign in');
  await press(/^Quay Wall/);
  await shown(/All synced/);
  await expectOnServer('select name from devices', [{ name: 'Site phone' }]);
});

test('an inspection survives going back and a restart, and arrives with its photo and signature', async () => {
  await press(/^Inspection\/Form/);
  await press(/^Trench support/);
  await press('Take photo');
  await find('button', 'Photo 1 of 1');
  expect(savedJpegs).toEqual([{ width: 1200, height: 1600, format: 'jpeg', compress: 0.7 }]);
  expect(temporaryFiles()).toEqual([]);
  expect((await field('Level in metres')).props.keyboardType).toBe(
    onAndroid ? 'numeric' : 'numbers-and-punctuation',
  );
  await type('Level in metres', '-2.4');
  await goBack();
  await find('button', /^Resume draft/);

  launch();
  await press(/^Resume draft/);
  await press(/^Sign: Inspector/);
  await scrawl();
  expect(nativeViews('color').map(({ type, props }) => [type, props.color])).toContainEqual([
    'RNSVGGroup',
    INK,
  ]);
  await press('Done');
  await find('button', /^Sign again/);
  await press('Submit');
  await expectOnServer(`select content::json #> '{answers,level}' as level from records`, [
    { level: -2.4 },
  ]);
  await expectOnServer(UPLOADED, [
    { kind: 'photo', count: 1 },
    { kind: 'signature', count: 1 },
  ]);
});

test('a defect with photos waits with no signal, and goes when it returns', async () => {
  await shown(/All synced/);
  setOnline(false);
  await press(/^Defect/);
  await type('Title', 'Handrail loose');
  await press('Gallery');
  await find('button', 'Photo 2 of 2');
  await press('Raise defect');
  await find('button', /1 item pending/);
  await expectOnServer('select from defects', []);

  setOnline(true);
  await shown(/All synced/);
  await expectOnServer('select count(remote_key)::int from media where defect_id is not null', [
    { count: 2 },
  ]);
});

test('clocking in records the position, and a second try opens a dialog that back closes', async () => {
  await press(/^Clock/);
  await press('Clock in');
  await expectOnServer('select type, outside_fence from clock_events', [
    { type: 'in', outside_fence: false },
  ]);
  await press('Clock in');
  await shown('Already clocked in');
  await goBack('Stay clocked in');
  await eventually(() => expect(app.testing.screen.queryByText('Already clocked in')).toBeNull());
  await goBack();
});

test('a tag that the camera reports twice opens one check', async () => {
  await press(/^Asset check/);
  const camera = await nativeView('barcodeScannerEnabled');
  const { onBarcodeScanned } = camera.props;
  for (const x of [10, 11])
    onBarcodeScanned({ nativeEvent: { type: 'qr', data: '70412', cornerPoints: [{ x, y: 10 }] } });
  await press('Yes', 'radio');
  await press('Submit');
  await expectOnServer('select tag from records join assets a on a.id = asset_id', [
    { tag: '70412' },
  ]);
});

test('the other screens open and close', async () => {
  for (const tile of [/^Briefing/, /^Diary/, /^Daywork/, /All synced/]) {
    await press(tile);
    await press('Back');
  }
  await press(/^Clock$/);
  await press('Roll call');
  await goBack();
  await goBack();
  await press('Records', 'tab');
  await press(/Trench support/);
  await press('Photo 1 of 1');
  await press('Zoom in');
  await press('Close');
  await goBack();
  await press('Capture', 'tab');
});

test('a document downloads, feeds the viewer, and is offered to other apps', async () => {
  await press('Documents', 'tab');
  await press(/^Drawings/);
  await press(/^Plan/);
  const { Commands } = jest.requireActual('react-native-webview/lib/RNCWebViewNativeComponent');
  const toPage = jest.spyOn(Commands, 'postMessage').mockImplementation();
  const data = JSON.stringify({ type: 'read', offset: 1000, length: 500 });
  app.testing.fireEvent(await nativeView('newSource'), 'message', { nativeEvent: { data } });
  const base64 = drawing.toString('base64', 1000, 1500);
  await eventually(() =>
    expect(toPage.mock.calls.map(([, text]) => JSON.parse(text))).toEqual([
      { type: 'chunk', base64 },
    ]),
  );

  await press('Open in another app');
  const [uri] = await eventually(() => [...system.share.mock.lastCall]);
  expect(decodeURI(uri)).toMatch(/\/Plan _rev B_\.pdf$/);
  expect([...readFile(uri)]).toEqual([...drawing]);
  await goBack();
  await find('button', 'Back to All documents');
  await goBack('Back to All documents');
  await find('button', /^Drawings/);
  await press('Capture', 'tab');
});

test('with the app closed and the phone locked, the background task sends what waited', async () => {
  setOnline(false);
  await press(/^Clock/);
  await press('Clock out');
  await shown('Not clocked in');

  launchWithoutScreens();
  system.locked = radio.on = true;
  expect([...system.tasks]).toEqual([['sync', { minimumInterval: 15 }]]);
  await runBackgroundTask();
  expect(await host.site.rows('select type from clock_events order by position')).toBe(
    '[{"type":"in"},{"type":"out"}]',
  );

  system.locked = false;
  app.mountScreens();
  await shown(/All synced/);
});

if (onAndroid) {
  test('screens that Android ends behind the camera come back to the same session, with the photo', async () => {
    const { launchCameraAsync } = photoModules.ExponentImagePicker;
    launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => undefined));
    await press(/^Defect/);
    await type('Title', 'Kerb cracked');
    await press('Take photo');
    await eventually(() => expect(launchCameraAsync).toHaveBeenCalled());
    const storageOpenings = jest.spyOn(system.rows, 'keys');

    app.unmountScreens();
    app.mountScreens();
    await press(/^Resume draft/);
    await find('button', 'Photo 1 of 1');
    expect(storageOpenings).not.toHaveBeenCalled();
    await press('Raise defect');
    await expectOnServer('select count(*)::int from defects', [{ count: 2 }]);
  });
}

test('language, text size and theme apply at once, and hold after a restart', async () => {
  const tabLabel = async (name) => app.testing.within(await find('tab', name)).getByText(name);
  await press('Me', 'tab');
  expect(styleOf(await tabLabel('Me'))).toMatchObject({ color: 'hsl(223.5, 100%, 24.3%)' });
  await press(/^Theme/);
  await press('Dark', 'radio');
  await press(/^Text size/);
  expect(styleOf(await shown(/^Are guardrails/))).toMatchObject({ fontSize: 17 });
  await press('Larger text');
  expect(styleOf(await shown(/^Are guardrails/))).toMatchObject({ fontSize: 17 * 1.1 });
  await press('Close');
  await press(/^Language/);
  await press(/^Español/, 'radio');
  await find('tab', 'Yo');
  await eventually(() => expect(system.rows.get('preferences')).toContain('"es"'));

  launch();
  await press('Yo', 'tab');
  await shown(/^110/);
  expect(styleOf(await tabLabel('Yo'))).toMatchObject({ color: 'hsl(223.5, 100%, 80.8%)' });
});

test('a background run renews its token in the chosen language', async () => {
  launchWithoutScreens();
  for (const entry of system.keychain.values())
    entry.value = entry.value.replace('"accessToken":"', '$&spent');
  radio.requests = [];
  await runBackgroundTask();
  expect(new Set(radio.requests.map(({ language }) => language))).toEqual(new Set(['es-ES']));
  await expectOnServer('select locale from users', [{ locale: 'es-ES' }]);
});
