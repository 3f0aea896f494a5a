import { useContext, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | undefined>, name: string) {
  const value = useContext(context);
  if (value === undefined) throw new Error(`component is not inside a ${name}`);
  return value;
}
