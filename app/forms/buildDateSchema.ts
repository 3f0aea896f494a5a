import { string } from 'yup';

import { describeFieldError } from './describeError';

type EarliestDate = { date: string; message: string };

/** Validates the value of a `FormDateField`: not after today, and not before `earliest.date`. */
export function buildDateSchema(getToday: () => string, earliest?: EarliestDate) {
  return string().test((value, context) => {
    const date = value || getToday();
    if (date > getToday()) {
      return context.createError({ message: describeFieldError('future_date') });
    }
    return !earliest || date >= earliest.date || context.createError({ message: earliest.message });
  });
}
