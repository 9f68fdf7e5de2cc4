import { parseTypedDate } from './typedDate';

test.each([
  '04/03/2027',
  '4/3/27',
  '4-3-2027',
  '04.03.2027',
  ' 4 / 3 / 2027 ',
  '04032027',
  '040327',
  '2027-03-04',
  '4 Mar 2027',
  '4 march 27',
  '4MAR2027',
  '04-Mar-27',
  '4th of March, 2027',
  'March 4, 2027',
  'Thu 4 Mar 2027',
  'Thursday, the 4th March 2027',
])('reads %p as 4 March 2027', (text) => {
  expect(parseTypedDate(text)).toEqual({ date: '2027-03-04' });
});

test.each([
  ['1 Sept 2027', '2027-09-01'],
  ['1st August 2027', '2027-08-01'],
  ['3 May 2027', '2027-05-03'],
  ['29/02/2028', '2028-02-29'],
])('reads %p as %s', (text, expected) => {
  expect(parseTypedDate(text)).toEqual({ date: expected });
});

test.each([
  ['03/26/2027', "That date doesn't exist. Enter the day, then the month."],
  ['29/02/2027', "That date doesn't exist. Enter the day, then the month."],
  ['4/3', 'Add the year.'],
  ['4 March', 'Add the year.'],
  ['4/3/2207', 'Check the year.'],
  ['4/3/202', 'Enter a date like 26/01/2027.'],
  ['next week', 'Enter a date like 26/01/2027.'],
])('refuses %p and names the cause', (text, expected) => {
  expect(parseTypedDate(text)).toEqual({ error: expected });
});
