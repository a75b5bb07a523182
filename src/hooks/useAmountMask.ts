import { useAppSelector } from './store';

const HIDDEN = '••••••';

/** Returns a function that lets an amount's text through, unless the user has hidden the balance. */
export function useAmountMask(): (text: string) => string {
  const isHidden = useAppSelector((state) => state.preferences.hideBalance);
  return (text) => (isHidden ? HIDDEN : text);
}
