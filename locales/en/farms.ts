export const farms = { pickerTitle: 'Your farms' };
