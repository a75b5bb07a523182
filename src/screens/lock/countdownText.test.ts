import { countdownText } from './countdownText';

test.each([
  [1, '0:01'],
  [30_000, '0:30'],
  [59_001, '1:00'],
  [960_000, '16:00'],
  [7_680_000, '2:08:00'],
])('%i ms reads %s', (milliseconds, text) => expect(countdownText(milliseconds)).toBe(text));
