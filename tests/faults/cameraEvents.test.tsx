import { act } from '@testing-library/react-native';
import {
  advanceTime,
  getVerdict,
  launchApp,
  queryControl,
  SPECIMENS,
} from '@tests/support/appDriver';
import { setAppState } from '@tests/support/systemEvents';
import { createTestPhone, readTable } from '@tests/support/testPhone';

const { adult, passport, idCard, underAge } = SPECIMENS;

let phone;
let renderCamera;

beforeEach(async () => {
  phone = createTestPhone();
  renderCamera = jest.spyOn(phone.camera, 'DocumentCamera').mockReturnValue(null);
  await launchApp(phone);
});

const emitBarcode = ({ payload }) => renderCamera.mock.lastCall[0].onBarcode(payload);
const emitTextFrame = ({ lines }) => renderCamera.mock.lastCall[0].onTextFrame(lines);
const readRecords = () => readTable(phone, 'scan_records');

test('thirty events in a second store one record', async () => {
  for (let index = 0; index < 30; index += 1) {
    await act(() => emitBarcode(adult));
    await advanceTime(30);
  }
  expect(await readRecords()).toHaveLength(1);
});

test('a barcode, an MRZ and a second barcode at once open only the first', async () => {
  await act(() => {
    emitTextFrame(passport);
    emitBarcode(underAge);
    emitTextFrame(passport);
    emitBarcode(adult);
  });
  await advanceTime(0);
  expect(await readRecords()).toMatchObject([{ initials: 'TM', verdict: 'red' }]);
  expect(getVerdict()).toBe('red');
});

test('documents swapped mid-read do not mix their fields', async () => {
  for (const specimen of [passport, idCard, idCard]) await act(() => emitTextFrame(specimen));
  await advanceTime(0);
  expect(await readRecords()).toMatchObject([{ initials: 'SV', age: 38, issuer: 'NLD' }]);
});

test('backgrounding during a scan keeps its one Result', async () => {
  await act(() => emitBarcode(adult));
  await setAppState('background');
  await setAppState('active');
  expect(getVerdict()).toBe('green');
  expect(await readRecords()).toHaveLength(1);
});

test('a frame from before backgrounding does not confirm a later one', async () => {
  await act(() => emitTextFrame(passport));
  await setAppState('background');
  await setAppState('active');
  await act(() => emitTextFrame(passport));
  await advanceTime(0);
  expect(await readRecords()).toEqual([]);
});

test('a double tap on Admit stores one admission and ends on Scan', async () => {
  await act(() => emitBarcode(adult));
  await advanceTime(500);
  const { onClick } = queryControl('Admit').props;

  await act(() => {
    onClick();
    onClick();
  });
  await advanceTime(0);

  expect(await readRecords()).toMatchObject([{ outcome: 'admitted' }]);
  expect(queryControl('Undo')).toBeVisible();
});
