import { listPossibleDates, parseDateElement } from './dateElement';

describe('parseDateElement', () => {
  test.each([
    ['03121990', '1990-03-12', 'MMDDCCYY'],
    ['19900312', '1990-03-12', 'CCYYMMDD'],
    ['12012012', '2012-12-01', 'MMDDCCYY'],
    ['20121201', '2012-12-01', 'CCYYMMDD'],
    ['02292004', '2004-02-29', 'MMDDCCYY'],
    ['03-12-1990', '1990-03-12', 'MMDDCCYY'],
    ['03121990M', '1990-03-12', 'MMDDCCYY'],
  ])('reads %s as %s', (value, date, format) => {
    expect(parseDateElement(value)).toEqual({ date, format });
  });

  test.each([undefined, '', 'NONE', 'UNAVL', '00000000', '99999999', '12319999', '99991231'])(
    'reads %p as absent',
    (value) => {
      expect(parseDateElement(value)).toEqual({ date: null, format: 'absent' });
    },
  );

  test.each(['02292005', '04311990', '13011990', '19900300', '03121890', '0312199', '031219900'])(
    'reads %s as invalid',
    (value) => {
      expect(parseDateElement(value)).toEqual({ date: null, format: 'invalid' });
    },
  );
});

describe('listPossibleDates', () => {
  test.each([
    ['11041985', ['1985-11-04']],
    ['1141985', ['1985-01-14', '1985-11-04']],
    ['3251985', ['1985-03-25']],
    ['341985', ['1985-03-04']],
    ['NONE', []],
  ])('lists the readings of %s', (value, dates) => {
    expect(listPossibleDates(value)).toEqual(dates);
  });
});
